import { limitAsync, withTimeout } from 'es-toolkit';
import { printToFileAsync } from 'expo-print';
import type { PdfPrinter, PrintRequest } from '../services/interfaces/printing';
import { assertFileHasContent } from './assertFileHasContent';
import { mapStorageFullError } from './mapStorageFullError';

// expo-print never settles when its web view's renderer is terminated.
const PRINT_TIMEOUT_MS = 30_000;

async function printHtml({ html, widthPt, heightPt }: PrintRequest): Promise<string> {
  const { uri } = await printToFileAsync({
    html,
    width: widthPt,
    height: heightPt,
    // The page boxes carry the margins as padding.
    margins: { top: 0, right: 0, bottom: 0, left: 0 },
    // Android otherwise applies the system font scale to the PDF.
    textZoom: 100,
  });
  assertFileHasContent(uri);
  return uri;
}

export const pdfPrinter: PdfPrinter = {
  // Concurrent calls hang on Android.
  printToFile: limitAsync(
    (request) => mapStorageFullError(() => withTimeout(() => printHtml(request), PRINT_TIMEOUT_MS)),
    1,
  ),
};
