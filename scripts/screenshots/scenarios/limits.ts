import { createLargeLibrarySeedData, createMaximalSeedData } from '../../../dev/seed/seedPresets';
import type { Scenario } from '../scenario';

export const LIMIT_SCENARIOS: Scenario[] = [
  {
    name: 'limits-editing',
    preview: createMaximalSeedData(),
    async run(app, capture) {
      await capture('resumes');
      await app.press(/^Actions for/);
      await capture('resume-actions');
      await app.press('Open');
      await capture('editor');
      await app.press('Personal details');
      await capture('personal-details');
      await app.press('Close');
      await app.press('Skills');
      await capture('skills');
      await app.press('Done');
      await app.press('Experience');
      await capture('experience');
      await app.press(/^Principal/);
      await app.scrollToText('You have reached');
      await capture('bullets');
    },
  },
  {
    name: 'limits-sending',
    preview: { ...createMaximalSeedData(), route: '/resume/maximal/preview?sheet=style' },
    async run(app, capture) {
      await app.press('Fit to one page', 'switch');
      await app.waitForText('Too long for one page');
      await capture('style');
      await app.press('Done');
      await app.press('Email');
      await app.waitForText(/\d [KM]B/);
      await capture('email');
    },
  },
  {
    name: 'limits-library',
    preview: createLargeLibrarySeedData(),
    async run(app, capture) {
      await app.scrollToText(/ template$/);
      await capture('scrolled');
    },
  },
];
