import { removeAttribute } from '../markup/html';
import { renderPage } from '../render/renderPage';
import { createDocumentStylesheet } from '../styles/createDocumentStylesheet';
import type { FlowDocument } from './flowDocument';
import { MIN_SPLIT_LINE_COUNT } from './groupSegments';
import type { LayoutEngine, Measurements } from './layoutEngine';

export function measureDocument(layoutEngine: LayoutEngine, document: FlowDocument): Promise<Measurements> {
  return layoutEngine.measureBlocks({
    fonts: document.fonts,
    language: document.language,
    stylesheet: createDocumentStylesheet(document),
    // Stylesheets fix the size of every image, so the engine needs none of their data.
    pageHtml: removeAttribute(renderPage(document.columns, document.template), 'src').markup,
    minSplitLineCount: MIN_SPLIT_LINE_COUNT,
  });
}
