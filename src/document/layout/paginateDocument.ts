import { range } from 'es-toolkit';
import type { Block, Columns } from '../blocks/block';
import { sliceHtml } from '../markup/sliceHtml';
import { getLineHeightPx } from '../styles/documentScale';
import type { FlowDocument } from './flowDocument';
import { getPageGeometry } from './getPageGeometry';
import { groupSegments, type Segment } from './groupSegments';
import type { LayoutEngine } from './layoutEngine';
import { measureDocument } from './measureDocument';
import type { PagedDocument } from './pagedDocument';
import { getStackHeightPx, paginateColumn } from './paginateColumn';
import { limitBlockLength, splitOversizedBlocks } from './splitOversizedBlocks';

const MAX_SHORT_PAGE_LINE_COUNT = 10;
// Each pass halves the oversized blocks, so only a block whose height does not come from its text can use them all.
const MAX_MEASURE_PASS_COUNT = 32;

interface MeasuredColumns {
  columns: Columns;
  groups: Columns<Segment[]>;
}

/** Measures `document`, splitting its blocks until every group of segments fits on a page. One pass is usual. */
async function measureColumns(layoutEngine: LayoutEngine, document: FlowDocument): Promise<MeasuredColumns> {
  const { columnHeightPx } = getPageGeometry(document);
  let columns = {
    main: document.columns.main.flatMap(limitBlockLength),
    sidebar: document.columns.sidebar.flatMap(limitBlockLength),
  };
  for (let passCount = 0; passCount < MAX_MEASURE_PASS_COUNT; passCount++) {
    const measurements = await measureDocument(layoutEngine, { ...document, columns });
    const groups = {
      main: groupSegments(columns.main, measurements.main),
      sidebar: groupSegments(columns.sidebar, measurements.sidebar),
    };
    const main = splitOversizedBlocks(columns.main, groups.main, columnHeightPx);
    const sidebar = splitOversizedBlocks(columns.sidebar, groups.sidebar, columnHeightPx);
    if (main.length === columns.main.length && sidebar.length === columns.sidebar.length) return { columns, groups };
    columns = { main, sidebar };
  }
  throw new Error(`A block exceeds columnHeightPx ${columnHeightPx} after ${MAX_MEASURE_PASS_COUNT} passes`);
}

/** Returns the blocks that the consecutive `segments` of one page cover. Only the first and the last can be partial. */
function sliceBlocks(blocks: Block[], segments: Segment[] = []): Block[] {
  const first = segments.at(0);
  const last = segments.at(-1);
  if (!first || !last) return [];
  return blocks.slice(first.blockIndex, last.blockIndex + 1).map((block, index, { length }) => {
    const startOffset = index === 0 ? first.startOffset : 0;
    const endOffset = index === length - 1 ? last.endOffset : Infinity;
    return { ...block, content: sliceHtml(block.content, startOffset, endOffset) };
  });
}

/** Measures `document` at its own scale and assigns its blocks to pages. */
export async function paginateDocument(layoutEngine: LayoutEngine, document: FlowDocument): Promise<PagedDocument> {
  const { columns, groups } = await measureColumns(layoutEngine, document);
  const { columnHeightPx } = getPageGeometry(document);
  const mainPages = paginateColumn(groups.main, columnHeightPx);
  const sidebarPages = paginateColumn(groups.sidebar, columnHeightPx);
  const pageCount = Math.max(mainPages.length, sidebarPages.length);
  const pages = range(pageCount).map((pageIndex) => ({
    main: sliceBlocks(columns.main, mainPages[pageIndex]),
    sidebar: sliceBlocks(columns.sidebar, sidebarPages[pageIndex]),
  }));

  const overflowHeightPx = Math.max(getStackHeightPx(mainPages[1] ?? []), getStackHeightPx(sidebarPages[1] ?? []));
  const lineHeightPx = getLineHeightPx(document.template.metrics.bodyLeadingPt, document.scale);
  const hasShortSecondPage = pageCount === 2 && overflowHeightPx <= MAX_SHORT_PAGE_LINE_COUNT * lineHeightPx;
  return { ...document, pages, pageCount, fit: { status: 'off' }, hasShortSecondPage };
}
