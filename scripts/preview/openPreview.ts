import type { Browser, Page } from 'playwright-core';
import { createKeyValueEntries, createPersistentDisk, saveModes } from '../../dev/browser/previewStorage';
import { createFakeFileStore } from '../../dev/fileStore.fake';
import { createFakeKeyValueStore } from '../../dev/keyValueStore.fake';
import { type SeedData, writeSeedData } from '../../dev/seed/writeSeedData';
import { createStandInModes, type StandInModes } from '../../dev/standInModes';

// Long enough for a dev server to bundle with a cold cache.
const LAUNCH_TIMEOUT_MS = 240_000;

export interface PreviewOptions extends SeedData {
  /** Defaults to the HIRELEAF_PREVIEW_URL environment variable. */
  previewUrl?: string;
  route?: string;
  viewport?: { width: number; height: number };
  deviceScaleFactor?: number;
  colorScheme?: 'light' | 'dark';
  hasTouch?: boolean;
  modes?: Partial<StandInModes>;
  /** Called before the first navigation, to add listeners or routes. */
  preparePage?: (page: Page) => unknown;
}

async function buildLocalStorage(options: PreviewOptions): Promise<Record<string, string>> {
  const storage = new Map<string, string>();
  const workingModes = createStandInModes();
  const keyValueStore = createFakeKeyValueStore(workingModes, createKeyValueEntries(storage));
  const documentFiles = createFakeFileStore(workingModes, createPersistentDisk(storage));
  await writeSeedData({ keyValueStore, documentFiles }, options);
  // Like the release, the preview shows no ads unless `modes` asks for them.
  saveModes(storage, { ads: 'refusing', ...options.modes });
  return Object.fromEntries(storage);
}

// Runs in the page before the app does. A reload keeps whatever the app has stored since.
function seedLocalStorageOnce(entries: Record<string, string>): void {
  if (location.protocol === 'about:' || sessionStorage.getItem('isSeeded')) return;
  Object.assign(localStorage, entries);
  sessionStorage.setItem('isSeeded', 'true');
}

/** Opens the browser preview in a new context with the given seed data. Closing the page closes its context. */
export async function openPreview(browser: Browser, options: PreviewOptions = {}): Promise<Page> {
  const { previewUrl = process.env.HIRELEAF_PREVIEW_URL, route = '/' } = options;
  if (!previewUrl) throw new Error('Pass previewUrl or set HIRELEAF_PREVIEW_URL');

  const page = await browser.newPage({
    baseURL: previewUrl,
    viewport: options.viewport ?? { width: 390, height: 844 },
    deviceScaleFactor: options.deviceScaleFactor,
    colorScheme: options.colorScheme,
    hasTouch: options.hasTouch,
  });
  await page.addInitScript(seedLocalStorageOnce, await buildLocalStorage(options));
  // Disconnects Fast Refresh, so that editing a file does not reload a page under test.
  await page.routeWebSocket(/\/(hot|message)$/, () => {});
  await options.preparePage?.(page);
  await page.goto(route, { timeout: LAUNCH_TIMEOUT_MS });
  // Keeps a swipe past the end of a list from scrolling to the dev panel.
  await page.addStyleTag({ content: 'body > aside { display: none; }' });
  await page.locator('#root').getByText(/\S/).filter({ visible: true }).first().waitFor();
  return page;
}

/** Changes stand-in modes in an open preview, as the dev panel does. Modes that are left out are reset. */
export async function setStandInModes(page: Page, modes: Partial<StandInModes>): Promise<void> {
  await page.evaluate(
    (entries) => {
      Object.assign(localStorage, entries);
      window.dispatchEvent(new Event('storage'));
    },
    await buildLocalStorage({ modes }),
  );
}
