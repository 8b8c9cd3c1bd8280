import { type PreviewServer, startPreviewServer } from '../../../dev/server/startPreviewServer';

declare global {
  var previewServer: PreviewServer | undefined;
}

export default async function setUpPreviewServer(): Promise<void> {
  globalThis.previewServer = await startPreviewServer();
  process.env.HIRELEAF_PREVIEW_URL = globalThis.previewServer.url;
}
