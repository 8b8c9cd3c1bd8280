import type { PaperSize } from '../../domain/settings';

const PIXELS_PER_POINT = 96 / 72;
const PIXELS_PER_MILLIMETER = 96 / 25.4;

/** The paper in points, and the page box that is printed on it in CSS pixels. */
export interface Paper {
  widthPt: number;
  heightPt: number;
  widthPx: number;
  heightPx: number;
}

// Page boxes are slightly short: Android truncates A4 to 841 pt, where a 1123 px box overflows onto a blank page.
export const PAPER_BY_SIZE: Record<PaperSize, Paper> = {
  A4: { widthPt: 595, heightPt: 842, widthPx: 794, heightPx: 1120 },
  Letter: { widthPt: 612, heightPt: 792, widthPx: 816, heightPx: 1054 },
};

/** Rounds to whole CSS pixels. */
export function convertPointsToPixels(lengthPt: number): number {
  return Math.round(lengthPt * PIXELS_PER_POINT);
}

/** Rounds to whole CSS pixels. */
export function convertMillimetersToPixels(lengthMm: number): number {
  return Math.round(lengthMm * PIXELS_PER_MILLIMETER);
}
