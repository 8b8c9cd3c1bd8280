import { createChromiumLayoutEngine } from '../../../scripts/chromium/createChromiumLayoutEngine';
import { createChromiumPrinter } from '../../../scripts/chromium/createChromiumPrinter';
import { launchChromium } from '../../../scripts/chromium/launchChromium';
import { createLayoutServices } from '../../../scripts/render/createLayoutServices';
import type { LayoutEngine } from '../../../src/document/layout/layoutEngine';
import type { PagedDocument } from '../../../src/document/layout/pagedDocument';
import { TEMPLATES } from '../../../src/document/templates/registry';
import type { Resume } from '../../../src/domain/resume/resumeSchema';
import type { PrintRequest } from '../../../src/services/interfaces/printing';
import { layoutResume } from '../../../src/services/pdf/layoutResume';
import { createPrintRequest } from '../../../src/services/pdf/printDocument';
import { buildSettings } from '../../support/builders';
import { readPdf } from './readPdf';

export const TEMPLATE_IDS = TEMPLATES.map(({ id }) => id);

export interface BrowserEngine {
  layoutEngine: LayoutEngine;
  printPdf(request: PrintRequest): Promise<Uint8Array>;
  close(): Promise<void>;
}

export async function startChromium(deviceScaleFactor = 1): Promise<BrowserEngine> {
  const browser = await launchChromium([`--force-device-scale-factor=${deviceScaleFactor}`]);
  const [layoutEngine, { printPdf }] = await Promise.all([
    createChromiumLayoutEngine(browser),
    createChromiumPrinter(browser),
  ]);
  return { layoutEngine, printPdf, close: () => browser.close() };
}

/** Runs one browser engine for the enclosing suite, and returns the app's pipeline bound to it. */
export function setUpPipeline(startEngine: () => Promise<BrowserEngine> = startChromium) {
  let engine: BrowserEngine;
  beforeAll(async () => {
    engine = await startEngine();
  });
  afterAll(() => engine?.close());

  const services = createLayoutServices({ measureBlocks: (request) => engine.layoutEngine.measureBlocks(request) });
  const printDocument = async (document: PagedDocument, overrides: Partial<PrintRequest> = {}) =>
    readPdf(await engine.printPdf({ ...createPrintRequest(document), ...overrides }));
  return {
    services,
    printDocument,
    layoutResume: (resume: Resume, settings = buildSettings()) => layoutResume(services, resume, settings),
    printResume: async (resume: Resume, settings = buildSettings()) =>
      printDocument(await layoutResume(services, resume, settings)),
  };
}
