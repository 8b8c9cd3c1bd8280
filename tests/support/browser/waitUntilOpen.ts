import type { Locator } from 'playwright-core';

/** Waits until the sheet around `content` has stopped moving. An earlier action would scroll its container instead. */
export async function waitUntilOpen(content: Locator): Promise<void> {
  const handle = await content.elementHandle();
  await content
    .page()
    .waitForFunction((element) => element && element.getBoundingClientRect().bottom < innerHeight, handle);
  await handle?.waitForElementState('stable');
}
