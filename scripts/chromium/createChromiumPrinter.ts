import { Mutex } from 'es-toolkit';
import type { Browser } from 'playwright-core';
import type { PrintRequest } from '../../src/services/interfaces/printing';

const POINTS_PER_INCH = 72;

export interface ChromiumPrinter {
  /** Resolves to the PDF's bytes. Concurrent requests print one at a time. */
  printPdf(request: PrintRequest): Promise<Buffer>;
}

/** Opens a page in `browser` that prints with JavaScript and the network disabled. */
export async function createChromiumPrinter(browser: Browser): Promise<ChromiumPrinter> {
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  await page.route('**/*', (route) => route.abort());
  const mutex = new Mutex();
  return {
    async printPdf({ html, widthPt, heightPt }) {
      await mutex.acquire();
      try {
        await page.setContent(html);
        return await page.pdf({
          width: `${widthPt / POINTS_PER_INCH}in`,
          height: `${heightPt / POINTS_PER_INCH}in`,
          printBackground: true,
        });
      } finally {
        mutex.release();
      }
    },
  };
}
