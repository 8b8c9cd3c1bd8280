export interface FontLoader {
  /** Returns the base64 content of `assets/fonts/{fileName}`. */
  loadFontBase64(fileName: string): Promise<string>;
}

export interface PrintRequest {
  html: string;
  widthPt: number;
  heightPt: number;
}

export interface PdfPrinter {
  /** Prints one request at a time and resolves to the URI of a temporary PDF. Can reject with `StorageFullError`. */
  printToFile(request: PrintRequest): Promise<string>;
}
