import type { PagedDocument } from '../../document/layout/pagedDocument';
import { renderPrintHtml } from '../../document/render/renderPrintHtml';
import { createExportFile } from '../exports/writeExportFile';
import type { PrintRequest } from '../interfaces/printing';
import type { ExportFile } from '../interfaces/sharing';
import type { Services } from '../Services';

export function createPrintRequest(document: PagedDocument): PrintRequest {
  return { html: renderPrintHtml(document), widthPt: document.paper.widthPt, heightPt: document.paper.heightPt };
}

/** Prints `document` to `fileName` in a new export directory. */
export async function printDocument(
  services: Pick<Services, 'pdfPrinter' | 'cacheFiles'>,
  document: PagedDocument,
  fileName: string,
): Promise<ExportFile> {
  const temporaryUri = await services.pdfPrinter.printToFile(createPrintRequest(document));
  return createExportFile(services, { fileName, mimeType: 'application/pdf' }, (path) =>
    services.cacheFiles.moveFile(temporaryUri, path),
  );
}
