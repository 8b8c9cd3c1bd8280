import { getPageGeometry } from '../../../src/document/layout/getPageGeometry';
import type { PagedDocument } from '../../../src/document/layout/pagedDocument';
import type { Pdf } from './readPdf';

const POINTS_PER_PIXEL = 0.75;
const TOLERANCE_PT = 1;

export function findTextOutsideMargins(pdf: Pdf, document: PagedDocument): string[] {
  const { marginTopPx, marginSidePx, columnHeightPx } = getPageGeometry(document);
  // The sidebar's text starts 10 mm from the paper's edge.
  const minLeftPt = (document.template.sidebar ? 38 : marginSidePx) * POINTS_PER_PIXEL - TOLERANCE_PT;
  const maxRightPt = (document.paper.widthPx - marginSidePx) * POINTS_PER_PIXEL + TOLERANCE_PT;
  const minBaselinePt = marginTopPx * POINTS_PER_PIXEL;
  const maxBaselinePt = (marginTopPx + columnHeightPx) * POINTS_PER_PIXEL + TOLERANCE_PT;
  return pdf.pages
    .flatMap(({ runs }) => runs)
    .filter(
      ({ leftPt, rightPt, baselinePt }) =>
        leftPt < minLeftPt || rightPt > maxRightPt || baselinePt < minBaselinePt || baselinePt > maxBaselinePt,
    )
    .map(({ text }) => text);
}
