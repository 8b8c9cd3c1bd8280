import { exec } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import { promisify } from 'node:util';
import sirv from 'sirv';
import { z } from 'zod';
import { createPrintEndpoint } from './createPrintEndpoint';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

export interface PreviewServer {
  url: string;
  close(): Promise<void>;
}

/** Serves the single-page app in `directory`, and the print endpoint, on a free loopback port. */
export async function serveDirectory(directory: string): Promise<PreviewServer> {
  const printEndpoint = createPrintEndpoint();
  const serveFile = sirv(directory, { single: true });
  const server = createServer((request, response) =>
    printEndpoint.handleRequest(request, response, () => serveFile(request, response)),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = z.object({ port: z.number() }).parse(server.address());
  return {
    url: `http://127.0.0.1:${port}`,
    async close() {
      server.close().closeAllConnections();
      await printEndpoint.close();
    },
  };
}

/** Exports the browser preview and serves it. When HIRELEAF_PREVIEW_URL is set, that running server is used instead. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const runningServerUrl = process.env.HIRELEAF_PREVIEW_URL;
  if (runningServerUrl) return { url: runningServerUrl, close: async () => {} };

  // Jest sets NODE_ENV to "test", which would change the Babel configuration.
  await promisify(exec)('npm run export:preview', {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, NODE_ENV: 'production' },
  });
  return serveDirectory(path.join(PROJECT_DIRECTORY, 'dev/dist'));
}
