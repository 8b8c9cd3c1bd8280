import type { PagedDocument } from '../layout/pagedDocument';
import { html } from '../markup/html';
import { renderHtmlDocument } from './renderHtmlDocument';
import { renderPage } from './renderPage';

export function renderPrintHtml(document: PagedDocument): string {
  const body = html`${document.pages.map((page) => renderPage(page, document.template))}`;
  return renderHtmlDocument(document, { body, widthPx: document.paper.widthPx, stylesheet: '' });
}
