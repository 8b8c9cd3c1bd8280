import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { createLayoutEngine, LAYOUT_PAGE_HTML } from '../../src/document/layout/layoutEngine';
import type { BrowserEngine } from '../pdf/support/setUpPipeline';

/** Starts webkitHost.js on a virtual display. It needs the Debian packages gjs, gir1.2-webkit2-4.1, xvfb and xauth. */
export async function startWebKit(): Promise<BrowserEngine> {
  const host = spawn('xvfb-run', ['--auto-servernum', 'gjs', path.join(__dirname, 'webkitHost.js')], {
    // The name of the "Print to File" printer depends on the locale.
    env: { ...process.env, LC_ALL: 'C.UTF-8', GTK_PRINT_BACKENDS: 'file', NO_AT_BRIDGE: '1' },
  });
  await once(host, 'spawn');
  const errorOutput = text(host.stderr);
  const responses = createInterface({ input: host.stdout })[Symbol.asyncIterator]();

  async function sendRequest(command: string, parameters: object): Promise<unknown> {
    host.stdin.write(`${JSON.stringify({ command, ...parameters })}\n`);
    const { value: line, done } = await responses.next();
    if (done) throw new Error(`webkitHost.js exited during ${command}: ${await errorOutput}`);
    return JSON.parse(line);
  }

  await sendRequest('loadLayoutPage', { html: LAYOUT_PAGE_HTML });
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'hireleaf-webkit-'));
  return {
    layoutEngine: createLayoutEngine((expression) => sendRequest('evaluateScript', { expression })),
    async printPdf(request) {
      const outputPath = path.join(outputDirectory, 'document.pdf');
      await sendRequest('printPdf', { ...request, outputPath });
      return readFile(outputPath);
    },
    async close() {
      host.stdin.end();
      await errorOutput;
      await rm(outputDirectory, { recursive: true });
    },
  };
}
