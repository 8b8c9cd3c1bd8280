import type { BlockMeasurement } from './layoutEngine';

const MIN_LINES_PER_FRAGMENT = 2;
export const MIN_SPLIT_LINE_COUNT = 2 * MIN_LINES_PER_FRAGMENT;

/** A part of a block that no page break can divide: the whole block, or some lines of its paragraph. */
export interface Segment {
  blockIndex: number;
  /** Offsets in the block's text. A block's last segment ends at `Infinity`. */
  startOffset: number;
  endOffset: number;
  /** The height that the segment adds beneath the previous one. */
  addedHeightPx: number;
  /** Its height as the first segment of a page. */
  pageTopHeightPx: number;
}

function splitIntoSegments({ gapPx, heightPx, lines }: BlockMeasurement, blockIndex: number): Segment[] {
  const getLineY = (lineIndex: number): number => lines.at(lineIndex)?.centerYPx ?? 0;
  // One line together with the block's padding and borders, which every fragment repeats.
  const baseHeightPx = heightPx - (getLineY(-1) - getLineY(0));
  const breakIndexes = [...lines.keys()].filter(
    (index) => index >= MIN_LINES_PER_FRAGMENT && index <= lines.length - MIN_LINES_PER_FRAGMENT,
  );
  return [0, ...breakIndexes].map((startIndex, segmentIndex) => {
    const endIndex = breakIndexes[segmentIndex] ?? lines.length;
    const lastLineY = getLineY(endIndex - 1);
    const pageTopHeightPx = baseHeightPx + lastLineY - getLineY(startIndex);
    return {
      blockIndex,
      startOffset: startIndex === 0 ? 0 : (lines[startIndex]?.textOffset ?? 0),
      endOffset: lines[endIndex]?.textOffset ?? Infinity,
      addedHeightPx: startIndex === 0 ? gapPx + pageTopHeightPx : lastLineY - getLineY(startIndex - 1),
      pageTopHeightPx,
    };
  });
}

/** Divides a column into groups of segments. A page break can fall only between two groups. */
export function groupSegments(blocks: { keepWithNext?: boolean }[], measurements: BlockMeasurement[]): Segment[][] {
  if (measurements.length !== blocks.length) {
    throw new Error(`Received ${measurements.length} measurements for ${blocks.length} blocks`);
  }
  const groups: Segment[][] = [];
  for (const segment of measurements.flatMap(splitIntoSegments)) {
    const isKeptWithPrevious = segment.startOffset === 0 && blocks[segment.blockIndex - 1]?.keepWithNext;
    if (isKeptWithPrevious) groups.at(-1)?.push(segment);
    else groups.push([segment]);
  }
  return groups;
}
