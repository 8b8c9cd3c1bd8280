import { sum } from 'es-toolkit';
import type { FlowDocument } from '../layout/flowDocument';
import { getPageGeometry } from '../layout/getPageGeometry';
import type { Measurements } from '../layout/layoutEngine';
import { css } from '../styles/css';
import type { PageHtml } from './pageHtml';
import { renderScreenHtml } from './renderHtmlDocument';
import { renderPage } from './renderPage';

export const MAX_EXCERPT_HEIGHT_PX = 440;
const MARGIN_PX = 28;

function createExcerptStylesheet(widthPx: number, heightPx: number, showsSidebar: boolean): string {
  return css`
    :root {
      --page-width: ${widthPx}px;
      --page-height: ${heightPx}px;
      --margin-top: ${MARGIN_PX}px;
      --margin-side: ${MARGIN_PX}px;
      --margin-bottom: 0px;
      ${showsSidebar ? '--main-width: 0px' : '--sidebar-width: 0px'};
      overflow: hidden;
    }

    .sidebar:empty {
      display: none;
    }
  `;
}

/** Renders a `document` that holds one section, at its printed width, with slim margins and a capped height. */
export function renderExcerptHtml(document: FlowDocument, { main, sidebar }: Measurements): PageHtml {
  const contentHeightPx = sum([...main, ...sidebar].map(({ gapPx, heightPx }) => gapPx + heightPx));
  const widthPx = getPageGeometry(document).mainWidthPx + 2 * MARGIN_PX;
  const heightPx = Math.min(Math.ceil(contentHeightPx) + 2 * MARGIN_PX, MAX_EXCERPT_HEIGHT_PX);
  const stylesheet = createExcerptStylesheet(widthPx, heightPx, sidebar.length > 0);
  return renderScreenHtml(document, {
    body: renderPage(document.columns, document.template),
    stylesheet,
    widthPx,
    heightPx,
  });
}
