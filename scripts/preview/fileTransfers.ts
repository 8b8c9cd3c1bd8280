import { readFile } from 'node:fs/promises';
import type { FileChooser, Locator } from 'playwright-core';

/** Clicks `trigger` and returns the file that the share or save stand-in downloads. */
export async function downloadFile(trigger: Locator): Promise<{ fileName: string; bytes: Buffer }> {
  const [download] = await Promise.all([trigger.page().waitForEvent('download'), trigger.click()]);
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** Clicks `trigger` and gives `file` to the image or file picker that it opens. */
export async function chooseFile(trigger: Locator, file: Parameters<FileChooser['setFiles']>[0]): Promise<void> {
  const [fileChooser] = await Promise.all([trigger.page().waitForEvent('filechooser'), trigger.click()]);
  await fileChooser.setFiles(file);
}
