import type { Scenario } from '../scenario';

export const RESUME_SCENARIOS: Scenario[] = [
  {
    name: 'resumes-first-launch',
    preview: { resumes: [] },
    async run(app, capture) {
      await capture('empty');
      await app.press('Create resume');
      await capture('new-resume');
      await app.press('Executive', 'radio');
      await app.press('Create resume');
      await capture('new-resume-error');
      await app.fillField('Resume title', 'Sales CV');
      await app.press('Create resume');
      await app.waitForText('No name yet');
      await capture('editor');
      await app.press('Template');
      await capture('template-chooser');
      await app.press('Back');
      await app.press('Back');
      await capture('list');
    },
  },
  {
    name: 'resumes',
    preview: {},
    async run(app, capture) {
      await capture('list');
      await app.press('Actions for Fintech CV');
      await capture('actions');
      await app.press('Rename');
      await capture('rename');
      await app.press('Cancel');
      await app.press('Actions for Fintech CV');
      await app.press('Delete');
      await capture('delete');
    },
  },
  {
    name: 'ads',
    preview: { modes: { ads: 'ready' } },
    async run(app, capture) {
      await capture('resumes');
      await app.press(/^Cover letters$/i, 'tab');
      await capture('letters');
    },
  },
  {
    name: 'not-found',
    preview: { route: '/resume/deleted' },
    run: (_app, capture) => capture('resume'),
  },
];
