import { FONT_FAMILIES, getCssFamily } from '../fonts/fontFaces';
import type { FlowDocument } from '../layout/flowDocument';
import { getPageGeometry } from '../layout/getPageGeometry';
import { convertPointsToPixels } from '../layout/paper';
import { css, type FontScaler } from './css';
import { getLineHeightPx } from './documentScale';
import { getAccentPalette } from './getAccentPalette';
import { createHeaderStylesheet } from './headerStylesheet';
import { createLetterStylesheet } from './letterStylesheet';
import { createPageStylesheet } from './pageStylesheet';
import { createSectionStylesheet } from './sectionStylesheet';

// With a smaller gap, resume parsers read neighboring entries as one.
const MIN_ENTRY_GAP_IN_LINES = 0.6;

function createVariables(document: FlowDocument): string {
  const { template, scale, paper, fontSubset } = document;
  const { gapsPt, bodyLeadingPt } = template.metrics;
  const palette = getAccentPalette(document.accentColor);
  const geometry = getPageGeometry(document);
  const lineHeightPx = getLineHeightPx(bodyLeadingPt, scale);
  const getGapPx = (gapPt: number): number => convertPointsToPixels(gapPt * scale.spacing * scale.text);
  const fontVariables = FONT_FAMILIES.map((family) => `--${family}: '${getCssFamily(family, fontSubset)}'`);
  return css`
    :root {
      ${fontVariables.join(';\n')};
      --title-color: #16191f;
      --body-color: #2b3038;
      --muted-color: #5b626d;
      --hairline-color: #d3d6db;
      --accent: ${palette.accent};
      --accent-tint: ${palette.tint};
      --accent-border: ${palette.border};
      --accent-shade: ${palette.shade};
      --accent-highlight: ${palette.highlight};
      --page-width: ${paper.widthPx}px;
      --page-height: ${paper.heightPx}px;
      --margin-top: ${geometry.marginTopPx}px;
      --margin-side: ${geometry.marginSidePx}px;
      --margin-bottom: ${geometry.marginBottomPx}px;
      --sidebar-width: ${geometry.sidebarWidthPx}px;
      --main-width: ${geometry.mainWidthPx}px;
      --line-height: ${lineHeightPx}px;
      --section-gap: ${getGapPx(gapsPt.section)}px;
      --heading-gap: ${getGapPx(gapsPt.heading)}px;
      --entry-gap: ${Math.max(getGapPx(gapsPt.entry), Math.ceil(lineHeightPx * MIN_ENTRY_GAP_IN_LINES))}px;
    }
  `;
}

/** Returns all CSS of `document` except its fonts. A template's rules follow, and so override, the shared ones. */
export function createDocumentStylesheet(document: FlowDocument): string {
  const { template, scale } = document;
  const { bodySizePt, bodyLeadingPt } = template.metrics;
  const scaleFont: FontScaler = (sizePt, leadingPt) => {
    const fontSize = `font-size: ${(sizePt * scale.text).toFixed(2)}pt`;
    return leadingPt ? `${fontSize}; line-height: ${getLineHeightPx(leadingPt, scale)}px` : fontSize;
  };
  return [
    createVariables(document),
    createPageStylesheet(scaleFont(bodySizePt, bodyLeadingPt)),
    createHeaderStylesheet(scaleFont),
    createSectionStylesheet(scaleFont),
    createLetterStylesheet(scaleFont),
    template.createStylesheet(scaleFont),
  ].join('');
}
