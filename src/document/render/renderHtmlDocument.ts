import type { LoadedFont } from '../fonts/fontFaces';
import type { FlowDocument } from '../layout/flowDocument';
import { html, removeAttribute, type Html } from '../markup/html';
import { createDocumentStylesheet } from '../styles/createDocumentStylesheet';
import { css } from '../styles/css';
import type { PageHtml } from './pageHtml';

interface View {
  body: Html;
  widthPx: number;
  /** Rules that follow the document's own. */
  stylesheet: string;
}

function createFontFaceRule({ cssFamily, weight, style, base64 }: LoadedFont): string {
  const source = `url(data:font/woff2;base64,${base64})`;
  return css`
    @font-face {
      font-family: '${cssFamily}';
      font-style: ${style};
      font-weight: ${weight};
      font-display: block;
      src: ${source};
    }
  `;
}

function renderStyleElement(stylesheet: string): Html {
  return { markup: `<style>${stylesheet}</style>` };
}

/** Wraps `body` in a self-contained HTML document that can run no script and load nothing. */
export function renderHtmlDocument(document: FlowDocument, { body, widthPx, stylesheet }: View): string {
  // The fonts have their own element, so a view that updates in place does not decode them again.
  const stylesheets = [
    document.fonts.map(createFontFaceRule).join(''),
    createDocumentStylesheet(document) + stylesheet,
  ];
  return html`<!doctype html>
    <html lang="${document.language}">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:"
        />
        <meta name="viewport" content="width=${widthPx}" />
        <meta name="format-detection" content="telephone=no, date=no, address=no, email=no" />
        <title>${document.title}</title>
        ${stylesheets.map(renderStyleElement)}
      </head>
      <body>
        ${body}
      </body>
    </html>`.markup;
}

/** Like `renderHtmlDocument`, for display inside the app, where a link must not navigate. */
export function renderScreenHtml(document: FlowDocument, view: View & { heightPx: number }): PageHtml {
  const body = removeAttribute(view.body, 'href');
  return { html: renderHtmlDocument(document, { ...view, body }), widthPx: view.widthPx, heightPx: view.heightPx };
}
