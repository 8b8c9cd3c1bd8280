import type { IncomingMessage, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import { limitAsync } from 'es-toolkit';
import type { Browser } from 'playwright-core';
import { z } from 'zod';
import { type ChromiumPrinter, createChromiumPrinter } from '../../scripts/chromium/createChromiumPrinter';
import { launchChromium } from '../../scripts/chromium/launchChromium';
import type { PrintRequest } from '../../src/services/interfaces/printing';
import { isSameOriginLoopbackRequest } from './isSameOriginLoopbackRequest';
import { PRINT_ENDPOINT_PATH } from './printEndpointPath';

const printRequestSchema = z.object({
  html: z.string(),
  widthPt: z.number().positive(),
  heightPt: z.number().positive(),
});

interface PrintEndpoint {
  /** Connect-style middleware that answers a posted `PrintRequest` with PDF bytes. */
  handleRequest(request: IncomingMessage, response: ServerResponse, next: () => void): Promise<void>;
  close(): Promise<void>;
}

/** Chromium is launched by the first request, and again after a failed print. */
export function createPrintEndpoint(): PrintEndpoint {
  let browser: Browser | undefined;
  let printer: ChromiumPrinter | undefined;

  async function close(): Promise<void> {
    await browser?.close();
    browser = undefined;
    printer = undefined;
  }

  const printPdf = limitAsync(async (printRequest: PrintRequest) => {
    try {
      browser ??= await launchChromium();
      printer ??= await createChromiumPrinter(browser);
      return await printer.printPdf(printRequest);
    } catch (error) {
      await close();
      throw error;
    }
  }, 1);

  async function handleRequest(request: IncomingMessage, response: ServerResponse, next: () => void): Promise<void> {
    if (request.url !== PRINT_ENDPOINT_PATH || request.method !== 'POST') return next();
    if (!isSameOriginLoopbackRequest(request)) {
      response.writeHead(403).end('Only same-origin requests from this computer can print');
      return;
    }
    try {
      const pdfBytes = await printPdf(printRequestSchema.parse(JSON.parse(await text(request))));
      response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdfBytes);
    } catch (error) {
      const isInvalidBody = error instanceof z.ZodError || error instanceof SyntaxError;
      response.writeHead(isInvalidBody ? 400 : 500, { 'Content-Type': 'text/plain' }).end(String(error));
    }
  }

  return { handleRequest, close };
}
