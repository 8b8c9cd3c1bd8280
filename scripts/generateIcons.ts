import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Browser } from 'playwright-core';
import { runWithChromium } from './chromium/runWithChromium';

const ICON_DIRECTORY = path.join(__dirname, '../assets/icons');

const NO_BACKGROUND_CSS = '#background { display: none; }';
const ROUNDED_CSS = 'svg { border-radius: 24%; }';
// Launchers mask an adaptive icon to its central 66 of 108 units.
const ADAPTIVE_CSS = `${NO_BACKGROUND_CSS} #page { scale: 0.75; transform-origin: center; }`;

const ICONS = [
  { fileName: 'icon.png', sizePx: 1024, css: '' },
  { fileName: 'adaptive-background.png', sizePx: 432, css: '#page { display: none; }' },
  { fileName: 'adaptive-foreground.png', sizePx: 432, css: ADAPTIVE_CSS },
  {
    fileName: 'adaptive-monochrome.png',
    sizePx: 432,
    css: `${ADAPTIVE_CSS} #page { mask: url(#monochrome-mask); filter: brightness(0); }`,
  },
  { fileName: 'splash.png', sizePx: 512, css: ROUNDED_CSS },
  { fileName: 'logo.png', sizePx: 128, css: ROUNDED_CSS },
];

/** Renders every app icon and the splash image from `icon.svg`. */
async function generateIcons(browser: Browser): Promise<void> {
  const svg = await readFile(path.join(ICON_DIRECTORY, 'icon.svg'), 'utf8');
  const page = await browser.newPage();
  for (const { fileName, sizePx, css } of ICONS) {
    await page.setViewportSize({ width: sizePx, height: sizePx });
    await page.setContent(`<style>body { margin: 0; } svg { display: block; } ${css}</style>${svg}`);
    await page.screenshot({ path: path.join(ICON_DIRECTORY, fileName), omitBackground: true });
  }
}

void runWithChromium(generateIcons);
