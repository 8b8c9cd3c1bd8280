import path from 'node:path';
import { PRINT_ENDPOINT_PATH } from './printEndpointPath';
import { type PreviewServer, serveDirectory } from './startPreviewServer';

const VALID_BODY = JSON.stringify({ html: '<p>Maya</p>', widthPt: 595, heightPt: 842 });

let server: PreviewServer;

beforeAll(async () => {
  server = await serveDirectory(path.join(__dirname, '../public'));
});

afterAll(() => server.close());

function postPrintRequest(body: string, origin = server.url) {
  return fetch(server.url + PRINT_ENDPOINT_PATH, { method: 'POST', headers: { origin }, body });
}

it('responds to a print request with a PDF', async () => {
  const response = await postPrintRequest(VALID_BODY);

  expect(await response.text()).toMatch(/^%PDF-/);
});

it('responds to another origin with status 403', async () => {
  expect(await postPrintRequest(VALID_BODY, 'http://other.example')).toHaveProperty('status', 403);
});

it.each(['{', '{"html":1}'])('responds to the body %s with status 400', async (body) => {
  expect(await postPrintRequest(body)).toHaveProperty('status', 400);
});
