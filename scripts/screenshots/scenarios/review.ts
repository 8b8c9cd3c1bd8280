import type { Scenario } from '../scenario';
import { BLANK_RESUME, JOB_AD } from '../seedData';
import { SHOWCASE_RESUME } from '../showcaseResume';

export const REVIEW_SCENARIOS: Scenario[] = [
  {
    name: 'review',
    preview: { route: '/resume/showcase/review' },
    async run(app, capture) {
      await capture('ready');
      await app.press('Job match', 'radio');
      await capture('job-ad');
      await app.fillField('Job ad', 'Apply today');
      await app.press('Find keywords');
      await capture('no-keywords');
      await app.press('Edit job ad');
      await app.fillField('Job ad', JOB_AD);
      await capture('job-ad-pasted');
      await app.press('Find keywords');
      await capture('match');
      await app.press('Add OKRs to Skills');
      await capture('keyword-added');
    },
  },
  {
    name: 'review-hidden-skills',
    preview: {
      route: '/resume/showcase/review',
      resumes: [{ ...SHOWCASE_RESUME, hiddenSections: ['skills'], jobDescription: JOB_AD }],
    },
    async run(app, capture) {
      await app.press('Job match', 'radio');
      await capture('match');
    },
  },
  {
    name: 'review-blank',
    preview: { route: '/resume/blank/review', resumes: [BLANK_RESUME] },
    run: (_app, capture) => capture('findings'),
  },
];
