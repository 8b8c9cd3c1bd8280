// Runs the app's document pipeline in Chromium. docs/templates.md describes the options.
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Browser } from 'playwright-core';
import { getTemplate, TEMPLATES } from '../src/document/templates/registry';
import { formatCount } from '../src/domain/formatCount';
import { createDefaultSettings, type Settings } from '../src/domain/settings';
import { serializeResume } from '../src/formats/serializeResume';
import { layoutResume } from '../src/services/pdf/layoutResume';
import { createPrintRequest } from '../src/services/pdf/printDocument';
import { createChromiumLayoutEngine } from './chromium/createChromiumLayoutEngine';
import { createChromiumPrinter } from './chromium/createChromiumPrinter';
import { runWithChromium } from './chromium/runWithChromium';
import { createLayoutServices } from './render/createLayoutServices';
import { parseRenderOptions, USAGE, type RenderOptions } from './render/parseRenderOptions';
import { readRenderInput, SAMPLE_INPUT, type RenderInput } from './render/readRenderInput';

async function writePdfs(
  browser: Browser,
  input: RenderInput,
  options: RenderOptions,
  settings: Settings,
): Promise<void> {
  const [layoutEngine, printer] = await Promise.all([
    createChromiumLayoutEngine(browser),
    createChromiumPrinter(browser),
  ]);
  const services = createLayoutServices(layoutEngine, input.imageBase64ByPath);
  for (const template of options.template ? [options.template] : TEMPLATES) {
    const document = await layoutResume(services, input.getResume(template), settings);
    const outputPath = path.join(options.outputDirectory, `${template.id}.pdf`);
    await writeFile(outputPath, await printer.printPdf(createPrintRequest(document)));
    console.log(`${outputPath} (${formatCount(document.pageCount, 'page')})`);
  }
}

async function renderFiles(args: string[]): Promise<void> {
  if (args.includes('--help')) return console.log(`Usage: ${USAGE}`);
  const options = parseRenderOptions(args);
  const settings = { ...createDefaultSettings(null), paperSize: options.paperSize };
  const input = options.inputPath === undefined ? SAMPLE_INPUT : readRenderInput(options.inputPath, settings);
  for (const warning of input.warnings) console.warn(`Warning: ${warning}`);
  await mkdir(options.outputDirectory, { recursive: true });
  if (options.format === 'pdf') return runWithChromium((browser) => writePdfs(browser, input, options, settings));

  const resume = input.getResume(options.template ?? getTemplate(input.templateId));
  const outputPath = path.join(options.outputDirectory, `resume.${options.format}`);
  await writeFile(outputPath, await serializeResume(resume, settings, options.format, new Date()));
  console.log(outputPath);
}

renderFiles(process.argv.slice(2)).catch((error: Error) => {
  console.error(`Error: ${error.message}`);
  process.exitCode = 1;
});
