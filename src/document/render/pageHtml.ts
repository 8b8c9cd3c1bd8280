/** A static HTML document and its layout size in CSS pixels. */
export interface PageHtml {
  html: string;
  widthPx: number;
  heightPx: number;
}
