import { once } from 'es-toolkit';
import { useMemo, useState } from 'react';
import type { PagedDocument } from '../document/layout/pagedDocument';
import type { ExportFile } from '../services/interfaces/sharing';
import { printDocument } from '../services/pdf/printDocument';
import { useAsyncValue } from './useAsyncValue';
import { useServices } from './useServices';

interface PdfOptions {
  /** Must be memoized: each new function starts a new layout and discards the printed file. */
  layoutDocument: () => Promise<PagedDocument>;
  fileName: string;
  /** Prints in the background, so that `getFile` resolves at once. */
  shouldPrint: boolean;
}

export interface Pdf {
  fileName: string;
  /** The latest pages. They stay available while newer ones are laid out. */
  document: PagedDocument | undefined;
  /** The result of the background print, once it has finished for the current content. */
  file: ExportFile | undefined;
  error: unknown;
  /** Resolves to the PDF of the current content, which is printed at most once. */
  getFile: () => Promise<ExportFile>;
  retry: () => void;
}

async function skipPrint(): Promise<undefined> {}

export function usePdf({ layoutDocument, fileName, shouldPrint }: PdfOptions): Pdf {
  const services = useServices();
  const [retryCount, setRetryCount] = useState(0);
  const { getDocument, getFile } = useMemo(
    () => {
      const layoutOnce = once(layoutDocument);
      const printOnce = once(async () => printDocument(services, await layoutOnce(), fileName));
      return { getDocument: layoutOnce, getFile: printOnce };
    },
    // eslint-disable-next-line react-hooks/exhaustive-deps -- retryCount discards a memoized rejection.
    [services, layoutDocument, fileName, retryCount],
  );
  const layout = useAsyncValue(getDocument);
  const print = useAsyncValue<ExportFile | undefined>(shouldPrint ? getFile : skipPrint);

  return {
    fileName,
    document: layout.value,
    file: print.isLoading ? undefined : print.value,
    error: layout.error ?? print.error,
    getFile,
    retry: () => setRetryCount(retryCount + 1),
  };
}
