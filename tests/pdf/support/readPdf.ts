import type { PDFDocumentProxy } from 'pdfjs-dist';

// PDF.js is an ES module with dynamic imports, which Jest's module system rejects, so Node's own loader is used.
const requireNatively = process.getBuiltinModule('node:module').createRequire(__filename);
const { getDocument }: typeof import('pdfjs-dist') = requireNatively('pdfjs-dist/legacy/build/pdf.mjs');

/** A run of text. Distances are in points from the top left corner of the page. */
interface TextRun {
  text: string;
  leftPt: number;
  rightPt: number;
  baselinePt: number;
  font: { name: string; isType3Font: boolean };
}

interface PdfPage {
  lines: string[];
  text: string;
  runs: TextRun[];
  linkUrls: string[];
  sizePt: number[];
}

export interface Pdf {
  pages: PdfPage[];
  /** The text of all pages in extraction order, with single spaces between words. */
  text: string;
  info: { Title?: string };
  sizeBytes: number;
}

async function readPage(document: PDFDocumentProxy, pageNumber: number): Promise<PdfPage> {
  const page = await document.getPage(pageNumber);
  // Building the operator list loads the page's fonts into `commonObjs`.
  const [content, annotations] = await Promise.all([
    page.getTextContent({ disableNormalization: true }),
    page.getAnnotations(),
    page.getOperatorList(),
  ]);
  const items = content.items.filter((item) => 'str' in item);
  const [, , widthPt, heightPt] = page.view;
  // PDF.js reports no space when the text jumps back to another column on the same baseline.
  const jumpsBack = (index: number) =>
    items[index + 1]?.str && items[index + 1].transform[4] < items[index].transform[4];
  const lines = items
    .map(({ str, hasEOL }, index) => (hasEOL ? `${str}\n` : `${str}${jumpsBack(index) ? ' ' : ''}`))
    .join('')
    .trim()
    .split('\n');
  const runs = items
    .filter(({ str }) => str.trim())
    .map(({ str, transform: [, , , , x, y], width, fontName }) => ({
      text: str,
      leftPt: x,
      rightPt: x + width,
      baselinePt: heightPt - y,
      font: page.commonObjs.get(fontName),
    }));
  return {
    lines,
    text: lines.join(' ').replace(/\s+/g, ' '),
    runs,
    linkUrls: annotations.map(({ unsafeUrl }) => unsafeUrl),
    sizePt: [widthPt, heightPt].map(Math.round),
  };
}

export async function readPdf(bytes: Uint8Array): Promise<Pdf> {
  const document = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  const pages = await Promise.all(
    Array.from({ length: document.numPages }, (_, index) => readPage(document, index + 1)),
  );
  const { info } = await document.getMetadata();
  await document.destroy();
  return { pages, text: pages.map(({ text }) => text).join(' '), info, sizeBytes: bytes.length };
}
