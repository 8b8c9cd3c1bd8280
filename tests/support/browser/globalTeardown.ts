export default async function tearDownPreviewServer(): Promise<void> {
  await globalThis.previewServer?.close();
}
