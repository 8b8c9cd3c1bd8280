import type { ResumeStyle } from '../../domain/resume/resumeSchema';
import { convertPointsToPixels } from '../layout/paper';

/** Factors on a template's text sizes and gaps. */
export interface DocumentScale {
  text: number;
  spacing: number;
}

const TEXT_SCALE_BY_SIZE: Record<ResumeStyle['textSize'], number> = { small: 0.92, medium: 1, large: 1.08 };
export const SPACING_SCALE_BY_NAME: Record<ResumeStyle['spacing'], number> = { tight: 0.6, normal: 1, airy: 1.4 };

// Leading follows the spacing only slightly: tight spacing has 60% of the gaps and 94% of the leading.
const LEADING_SHARE_OF_SPACING = 0.15;

export function getDocumentScale({ textSize, spacing }: ResumeStyle): DocumentScale {
  return { text: TEXT_SCALE_BY_SIZE[textSize], spacing: SPACING_SCALE_BY_NAME[spacing] };
}

/** Line heights are whole pixels, because WebKit and Chromium round fractions differently. */
export function getLineHeightPx(leadingPt: number, { text, spacing }: DocumentScale): number {
  return convertPointsToPixels(leadingPt * text * (1 + (spacing - 1) * LEADING_SHARE_OF_SPACING));
}
