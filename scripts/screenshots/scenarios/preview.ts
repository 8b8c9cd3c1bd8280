import { setStandInModes } from '../../preview/openPreview';
import type { Scenario } from '../scenario';
import { BLANK_RESUME } from '../seedData';

export const PREVIEW_SCENARIOS: Scenario[] = [
  {
    name: 'preview',
    preview: { route: '/resume/showcase/preview' },
    async run(app, capture) {
      await app.waitForText('1 page');
      await capture('one-page');
      await app.press('Style');
      await capture('style');
      await app.press('Large', 'radio');
      await app.press('Airy', 'radio');
      await app.press('Done');
      await app.waitForText('2 pages');
      await capture('two-pages');
      await app.press('Style');
      await app.press('Fit to one page', 'switch');
      await app.waitForText('1 page');
      await capture('style-fitted');
      await app.press('Done');
      await app.press('More options');
      await capture('menu');
      await app.press('Export as Word');
      await capture('export');
    },
  },
  {
    name: 'preview-states',
    preview: { route: '/resume/showcase/preview', modes: { layoutEngine: 'failing' } },
    async run(app, capture) {
      await app.waitForText('Could not create PDF');
      await capture('error');
      await setStandInModes(app.page, { pdfPrinter: 'full' });
      await app.press('Try again');
      await app.waitForText('Storage is full');
      await capture('storage-full');
      await setStandInModes(app.page, { layoutEngine: 'slow' });
      await app.page.reload();
      await app.waitForText('Creating your PDF');
      await capture('loading');
    },
  },
  {
    name: 'preview-blank',
    preview: { route: '/resume/blank/preview', resumes: [BLANK_RESUME] },
    run: (_app, capture) => capture('no-name'),
  },
];
