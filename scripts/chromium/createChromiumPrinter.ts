import { limitAsync } from 'es-toolkit';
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

  async function printPdf({ html, widthPt, heightPt }: PrintRequest): Promise<Buffer> {
    await page.setContent(html);
    return page.pdf({
      width: `${widthPt / POINTS_PER_INCH}in`,
      height: `${heightPt / POINTS_PER_INCH}in`,
      printBackground: true,
    });
  }

  return { printPdf: limitAsync(printPdf, 1) };
}
