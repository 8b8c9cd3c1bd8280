import { range } from 'es-toolkit';
import { createLargeLibrarySeedData, createMaximalSeedData } from '../../../dev/seed/seedPresets';
import { MAX_COUNT } from '../../../src/domain/limits';
import { addCustomSection } from '../../../src/domain/resume/sectionOperations';
import type { Scenario } from '../scenario';
import { SHOWCASE_RESUME } from '../showcaseResume';

const RESUME_AT_SECTION_LIMIT = range(MAX_COUNT.customSections).reduce(
  (resume, index) => addCustomSection(resume, `custom-${index}`, 'volunteering'),
  SHOWCASE_RESUME,
);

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
    name: 'limits-sections',
    preview: { route: '/resume/showcase', resumes: [RESUME_AT_SECTION_LIMIT] },
    async run(app, capture) {
      await app.scrollToText('to add another');
      await capture('editor');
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
