import { maxBy } from 'es-toolkit';
import type { Block } from '../blocks/block';
import { getTextContent, sliceHtml } from '../markup/sliceHtml';
import type { Segment } from './groupSegments';
import { getStackHeightPx } from './paginateColumn';

const MAX_WORD_LENGTH = 40;
// Finding the lines of a paragraph takes time quadratic in its length. This is about three pages of text.
const MAX_BLOCK_TEXT_LENGTH = 16_000;

/** Returns the start of a word near the middle of `text`, or else the middle itself, never inside a surrogate pair. */
function findMiddleOffset(text: string): number {
  const characters = [...text];
  const firstHalf = characters.slice(0, Math.floor(characters.length / 2)).join('');
  const wordOffset = firstHalf.lastIndexOf(' ') + 1;
  return wordOffset > 0 && firstHalf.length - wordOffset <= MAX_WORD_LENGTH ? wordOffset : firstHalf.length;
}

function halveBlock(block: Block): Block[] {
  const offset = findMiddleOffset(getTextContent(block.content));
  return [
    { ...block, content: sliceHtml(block.content, 0, offset), keepWithNext: false },
    { ...block, content: sliceHtml(block.content, offset, Infinity), gap: 'none' },
  ];
}

/** Halves `block` until each part is short enough to measure quickly. */
export function limitBlockLength(block: Block): Block[] {
  const { content } = block;
  const isTooLong =
    content.markup.length > MAX_BLOCK_TEXT_LENGTH && getTextContent(content).length > MAX_BLOCK_TEXT_LENGTH;
  return isTooLong ? halveBlock(block).flatMap(limitBlockLength) : [block];
}

/** Halves the tallest block of each group that is taller than a page, which imported text of any length can cause. */
export function splitOversizedBlocks(blocks: Block[], groups: Segment[][], columnHeightPx: number): Block[] {
  const oversizedIndexes = new Set(
    groups
      .filter((group) => getStackHeightPx(group) > columnHeightPx)
      .map((group) => maxBy(group, ({ pageTopHeightPx }) => pageTopHeightPx)?.blockIndex),
  );
  return blocks.flatMap((block, index) => (oversizedIndexes.has(index) ? halveBlock(block) : block));
}
