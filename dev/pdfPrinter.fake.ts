import { strToU8 } from 'fflate';
import type { PdfPrinter, PrintRequest } from '../src/services/interfaces/printing';
import { type FakeDisk, writeTemporaryFile } from './fakeDisk';
import { simulateMode, type StandInModes } from './standInModes';

export interface FakePdfPrinter extends PdfPrinter {
  /** Every request, including those that failed. */
  requests: PrintRequest[];
}

/** The printed file holds the request's HTML, so a test can tell which document a shared PDF came from. */
export function createFakePdfPrinter(modes: StandInModes, disk: FakeDisk): FakePdfPrinter {
  const requests: PrintRequest[] = [];
  return {
    requests,
    async printToFile(request) {
      requests.push(request);
      await simulateMode(modes.pdfPrinter, 'printToFile');
      return writeTemporaryFile(disk, 'Print', strToU8(request.html));
    },
  };
}
