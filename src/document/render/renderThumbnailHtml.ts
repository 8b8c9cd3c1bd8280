import type { FlowDocument } from '../layout/flowDocument';
import { css } from '../styles/css';
import type { PageHtml } from './pageHtml';
import { renderScreenHtml } from './renderHtmlDocument';
import { renderPage } from './renderPage';

const THUMBNAIL_STYLESHEET = css`
  html,
  .main,
  .sidebar {
    overflow: hidden;
  }

  .sidebar {
    padding-bottom: 0;
    border-bottom: var(--margin-bottom) solid transparent;
  }

  .name:empty::before {
    content: 'Your name';
    display: inline-block;
    padding: 0 0.3em;
    border: 3px dashed;
    border-radius: 8px;
    opacity: 0.55;
  }
`;

/** Renders the first page without measuring it: the columns are clipped at the bottom margin. */
export function renderThumbnailHtml(document: FlowDocument): PageHtml {
  const { widthPx, heightPx } = document.paper;
  const body = renderPage(document.columns, document.template);
  return renderScreenHtml(document, { body, stylesheet: THUMBNAIL_STYLESHEET, widthPx, heightPx });
}
