import type { Browser, Page } from 'playwright-core';
import { launchChromium } from '../../scripts/chromium/launchChromium';
import { REPLACE_DOCUMENT_SCRIPT } from '../../src/platform/webView/replaceDocumentScript';

const SHARED_HEAD = `
  <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
  <style>body { height: 5000px; }</style>`;
const INITIAL_HTML = `<!doctype html><html lang="en">${SHARED_HEAD}<style>p { color: red; }</style><p>Experience</p>`;
const NEXT_HTML = `<!doctype html><html lang="de">${SHARED_HEAD}<style>p { color: blue; }</style><p>Erfahrung</p>`;

let browser: Browser;
let page: Page;

beforeAll(async () => {
  browser = await launchChromium();
});

beforeEach(async () => {
  page = await browser.newPage();
  await page.setContent(INITIAL_HTML);
});

afterAll(() => browser.close());

const replaceDocument = (html: string) =>
  page.evaluate(`${REPLACE_DOCUMENT_SCRIPT}(document, ${JSON.stringify(html)})`);
const getTextColor = () => page.locator('p').evaluate((element) => getComputedStyle(element).color);

it('replaces the body and the root attributes', async () => {
  await replaceDocument(NEXT_HTML);

  expect(await page.locator('html[lang=de] p').allTextContents()).toEqual(['Erfahrung']);
});

it('applies a changed stylesheet', async () => {
  await replaceDocument(NEXT_HTML);

  expect(await getTextColor()).toBe('rgb(0, 0, 255)');
});

it('removes a stylesheet that the new document lacks', async () => {
  await replaceDocument(`<!doctype html>${SHARED_HEAD}<p>Experience</p>`);

  expect(await getTextColor()).toBe('rgb(0, 0, 0)');
});

it('keeps the element of an unchanged stylesheet', async () => {
  const styleElement = await page.locator('style').first().elementHandle();

  await replaceDocument(NEXT_HTML);

  expect(await styleElement?.evaluate((element) => element.isConnected)).toBe(true);
});

it('keeps the scroll position', async () => {
  await page.evaluate('scrollTo(0, 1200)');

  await replaceDocument(NEXT_HTML);

  expect(await page.evaluate('scrollY')).toBe(1200);
});
