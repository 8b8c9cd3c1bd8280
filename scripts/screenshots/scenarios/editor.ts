import type { Scenario } from '../scenario';

export const EDITOR_SCENARIOS: Scenario[] = [
  {
    name: 'editor',
    preview: { route: '/resume/showcase' },
    async run(app, capture) {
      await capture('top');
      await app.press('Resume options');
      await capture('menu');
      await app.press('Document language');
      await capture('language');
      await app.press('English', 'radio');
      await app.press('Show Hobbies', 'switch');
      await app.scrollToText('Add section');
      await capture('hidden-section');
      // A browser follows a touch with a click, which can land on the new backdrop.
      await app.getControl('Reorder Languages').click();
      await capture('move');
      await app.press('Move up');
      await app.press('Add section');
      await capture('add-section');
      await app.press('Custom section');
      await capture('custom-heading');
    },
  },
  {
    name: 'templates',
    preview: { route: '/resume/showcase/template' },
    async run(app, capture) {
      await capture('top');
      await app.press('Two-column', 'radio');
      await capture('bottom');
    },
  },
];
