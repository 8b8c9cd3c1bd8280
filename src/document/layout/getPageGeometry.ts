import type { FlowDocument } from './flowDocument';
import { convertMillimetersToPixels } from './paper';

interface PageGeometry {
  marginTopPx: number;
  marginSidePx: number;
  marginBottomPx: number;
  sidebarWidthPx: number;
  mainWidthPx: number;
  /**
   * The height that pagination fills. If a line wraps differently in print, the extra line lands in the bottom
   * margin, which is over two lines tall and is clipped only at the paper's edge.
   */
  columnHeightPx: number;
}

export function getPageGeometry({ template, paper }: Pick<FlowDocument, 'template' | 'paper'>): PageGeometry {
  const { top, side, bottom } = template.metrics.marginsMm;
  const marginTopPx = convertMillimetersToPixels(top);
  const marginSidePx = convertMillimetersToPixels(side);
  const marginBottomPx = convertMillimetersToPixels(bottom);
  const sidebarWidthPx = convertMillimetersToPixels(template.sidebar?.widthMm ?? 0);
  const mainLeftPx = sidebarWidthPx + convertMillimetersToPixels(template.sidebar?.gutterMm ?? side);
  return {
    marginTopPx,
    marginSidePx,
    marginBottomPx,
    sidebarWidthPx,
    mainWidthPx: paper.widthPx - mainLeftPx - marginSidePx,
    columnHeightPx: paper.heightPx - marginTopPx - marginBottomPx,
  };
}
