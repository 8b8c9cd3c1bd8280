import { range, round } from 'es-toolkit';
import { SPACING_SCALE_BY_NAME, type DocumentScale } from '../styles/documentScale';
import type { FlowDocument } from './flowDocument';
import type { LayoutEngine } from './layoutEngine';
import type { PagedDocument } from './pagedDocument';
import { paginateDocument } from './paginateDocument';

const MIN_BODY_SIZE_PT = 8.5;
const SPACING_STEPS = [1.2, SPACING_SCALE_BY_NAME.normal, 0.85, 0.7, SPACING_SCALE_BY_NAME.tight];
const TEXT_PERCENT_STEPS = range(99, 0, -1);

/** Lists ever smaller scales: first tighter spacing, then smaller text at the tightest spacing. */
function listSmallerScales({ scale, template }: FlowDocument): DocumentScale[] {
  const spacingScales = SPACING_STEPS.filter((spacing) => spacing < scale.spacing).map((spacing) => ({
    ...scale,
    spacing,
  }));
  const textScales = TEXT_PERCENT_STEPS.map((percent) => (scale.text * percent) / 100)
    .filter((text) => text * template.metrics.bodySizePt >= MIN_BODY_SIZE_PT)
    .map((text) => ({ text, spacing: SPACING_SCALE_BY_NAME.tight }));
  return [...spacingScales, ...textScales];
}

/** Binary search for the first of the descending `scales` at which `document` has one page. */
async function findLargestFit(
  layoutEngine: LayoutEngine,
  document: FlowDocument,
  scales: DocumentScale[],
): Promise<PagedDocument | null> {
  const middleIndex = Math.floor(scales.length / 2);
  const scale = scales[middleIndex];
  if (!scale) return null;
  const candidate = await paginateDocument(layoutEngine, { ...document, scale });
  if (candidate.pageCount > 1) return findLargestFit(layoutEngine, document, scales.slice(middleIndex + 1));
  return (await findLargestFit(layoutEngine, document, scales.slice(0, middleIndex))) ?? candidate;
}

async function findOnePageLayout(
  layoutEngine: LayoutEngine,
  normalLayout: PagedDocument,
): Promise<PagedDocument | null> {
  if (normalLayout.pageCount === 1) return normalLayout;
  const scales = listSmallerScales(normalLayout);
  // A document of over two pages rarely fits, which the smallest scale shows without a search.
  if (normalLayout.pageCount > 2 && !(await findLargestFit(layoutEngine, normalLayout, scales.slice(-1)))) return null;
  return findLargestFit(layoutEngine, normalLayout, scales);
}

/** Shrinks `document` just enough for one page. A document that cannot fit keeps its normal layout. */
export async function fitToOnePage(layoutEngine: LayoutEngine, document: FlowDocument): Promise<PagedDocument> {
  const normalLayout = await paginateDocument(layoutEngine, document);
  const fittedLayout = await findOnePageLayout(layoutEngine, normalLayout);
  if (!fittedLayout) return { ...normalLayout, fit: { status: 'tooLong' }, hasShortSecondPage: false };
  return {
    ...fittedLayout,
    fit: { status: 'fitted', textScale: round(fittedLayout.scale.text / document.scale.text, 2) },
  };
}
