import { groupBy, range, sum } from 'es-toolkit';
import * as fc from 'fast-check';
import { groupSegments } from './groupSegments';
import { paginateColumn } from './paginateColumn';

const COLUMN_HEIGHT_PX = 1000;
const LINE_HEIGHT_PX = 18;
const CHARACTERS_PER_LINE = 10;

interface ModelBlock {
  gapPx: number;
  paddingPx: number;
  lineCount: number;
  isSplittable: boolean;
  keepWithNext: boolean;
}

/** The lines of one block on one page. */
interface Fragment {
  block: ModelBlock;
  blockIndex: number;
  lineIndexes: number[];
}

function paginateBlocks(blocks: ModelBlock[]): Fragment[][] {
  const measurements = blocks.map(({ gapPx, paddingPx, lineCount, isSplittable }) => ({
    gapPx,
    heightPx: paddingPx + lineCount * LINE_HEIGHT_PX,
    lines: range(isSplittable ? lineCount : 0).map((index) => ({
      textOffset: index * CHARACTERS_PER_LINE,
      centerYPx: 500 + index * LINE_HEIGHT_PX,
    })),
  }));
  return paginateColumn(groupSegments(blocks, measurements), COLUMN_HEIGHT_PX).map((page) =>
    Object.values(groupBy(page, ({ blockIndex }) => blockIndex)).map((segments) => {
      const { blockIndex } = segments[0];
      const block = blocks[blockIndex];
      const lineIndexes = segments.flatMap(({ startOffset, endOffset }) =>
        range(startOffset / CHARACTERS_PER_LINE, Math.min(endOffset / CHARACTERS_PER_LINE, block.lineCount)),
      );
      return { block, blockIndex, lineIndexes };
    }),
  );
}

function createBlockArbitrary(maxLineCount: number, flags: Pick<ModelBlock, 'isSplittable' | 'keepWithNext'>) {
  return fc
    .record({ gapPx: fc.nat(30), paddingPx: fc.nat(20), lineCount: fc.integer({ min: 1, max: maxLineCount }) })
    .map((size) => ({ ...size, ...flags }));
}

const headersArbitrary = fc.array(createBlockArbitrary(4, { isSplittable: false, keepWithNext: true }), {
  maxLength: 3,
});
const bodyArbitrary = fc.oneof(
  createBlockArbitrary(8, { isSplittable: false, keepWithNext: false }),
  createBlockArbitrary(150, { isSplittable: true, keepWithNext: false }),
);
const columnArbitrary = fc
  .array(fc.tuple(headersArbitrary, bodyArbitrary), { minLength: 1, maxLength: 30, size: 'max' })
  .map((entries) => entries.flat(2));

function assertForAllColumns(predicate: (pages: Fragment[][], blocks: ModelBlock[]) => boolean | void): void {
  fc.assert(
    fc.property(columnArbitrary, (blocks) => predicate(paginateBlocks(blocks), blocks)),
    { seed: 1, numRuns: 200 },
  );
}

it('emits every line once and in order', () => {
  assertForAllColumns((pages, blocks) => {
    const lineIds = pages
      .flat()
      .flatMap(({ blockIndex, lineIndexes }) => lineIndexes.map((index) => `${blockIndex}:${index}`));

    expect(lineIds).toEqual(
      blocks.flatMap(({ lineCount }, blockIndex) => range(lineCount).map((index) => `${blockIndex}:${index}`)),
    );
  });
});

it('overflows no page', () => {
  const getHeightPx = ({ block, lineIndexes }: Fragment, index: number) =>
    (index === 0 ? 0 : block.gapPx) + block.paddingPx + lineIndexes.length * LINE_HEIGHT_PX;

  assertForAllColumns((pages) => pages.every((page) => sum(page.map(getHeightPx)) <= COLUMN_HEIGHT_PX));
});

it('leaves no page empty', () => {
  assertForAllColumns((pages) => pages.every((page) => page.length > 0));
});

it('ends no page with a heading or an entry header', () => {
  assertForAllColumns((pages) => pages.every((page) => !page.at(-1)?.block.keepWithNext));
});

it('keeps at least two lines of a split paragraph on each page', () => {
  assertForAllColumns((pages) =>
    pages.flat().every(({ block, lineIndexes }) => lineIndexes.length >= Math.min(2, block.lineCount)),
  );
});

it.each([
  [100, 1],
  [101, 2],
])('with a %i px gap between two 450 px blocks, uses %i of the 1000 px pages', (gapPx, pageCount) => {
  const block = { gapPx, paddingPx: 0, lineCount: 25, isSplittable: false, keepWithNext: false };

  expect(paginateBlocks([block, block])).toHaveLength(pageCount);
});

it('rejects measurements that do not match the blocks', () => {
  expect(() => groupSegments([{}], [])).toThrow('Received 0 measurements for 1 blocks');
});
