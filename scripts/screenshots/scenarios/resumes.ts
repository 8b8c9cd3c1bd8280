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
    async run(app, capture) {
      await capture('resume');
      await app.page.goto('/letter/deleted');
      await app.waitForText('Cover letter not found');
      await capture('letter');
      await app.page.goto('/unknown');
      await app.waitForText('Nothing here');
      await capture('route');
    },
  },
  {
    name: 'render-error',
    // The file store stand-in calls this function while the photo renders.
    preview: {
      route: '/resume/showcase/photo',
      preparePage: (page) => page.addInitScript('delete URL.createObjectURL'),
    },
    async run(app, capture) {
      await app.waitForText('Something went wrong');
      await capture('screen');
    },
  },
  {
    name: 'render-error-tab',
    preview: { route: '/settings' },
    async run(app, capture) {
      // A resume card calls this method to format its edit date.
      await app.page.evaluate('delete Date.prototype.getFullYear');
      await app.press('Resumes', 'tab');
      await app.waitForText('Something went wrong');
      await capture('resumes');
    },
  },
];
