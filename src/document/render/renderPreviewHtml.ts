import type { PagedDocument } from '../layout/pagedDocument';
import { html } from '../markup/html';
import { css } from '../styles/css';
import type { PageHtml } from './pageHtml';
import { renderScreenHtml } from './renderHtmlDocument';
import { renderPage } from './renderPage';

// A phone 390 dp wide shows 2.2 of these pixels per dp, so the gutter is 16 dp and the label is 40 dp tall.
const GUTTER_PX = 36;
const LABEL_HEIGHT_PX = 88;

/** CSS colors from the app's theme. */
interface PreviewColors {
  backdrop: string;
  label: string;
}

function createPreviewStylesheet({ backdrop, label }: PreviewColors): string {
  return css`
    html {
      background: ${backdrop};
    }

    body {
      padding: ${GUTTER_PX}px ${GUTTER_PX}px 0;
    }

    .page {
      border-radius: 6px;
      box-shadow:
        0 2px 6px rgb(28 10 60 / 12%),
        0 8px 28px rgb(28 10 60 / 12%);
    }

    .page-label {
      color: ${label};
      font-family: system-ui, sans-serif;
      font-size: 26px;
      font-weight: 600;
      line-height: ${LABEL_HEIGHT_PX}px;
      text-align: center;
    }
  `;
}

/** Renders the printer's pages, separated and labeled, on a backdrop. */
export function renderPreviewHtml(document: PagedDocument, colors: PreviewColors): PageHtml {
  const { pages, pageCount, paper, template } = document;
  const labeledPages = pages.map((page, index) => [
    renderPage(page, template),
    html`<p class="page-label" lang="en">Page ${index + 1} of ${pageCount}</p>`,
  ]);
  return renderScreenHtml(document, {
    body: html`${labeledPages}`,
    stylesheet: createPreviewStylesheet(colors),
    widthPx: paper.widthPx + 2 * GUTTER_PX,
    heightPx: GUTTER_PX + pageCount * (paper.heightPx + LABEL_HEIGHT_PX),
  });
}
