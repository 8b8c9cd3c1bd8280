import type { Scenario } from '../scenario';

export const FORM_SCENARIOS: Scenario[] = [
  {
    name: 'forms-personal',
    preview: { route: '/resume/showcase' },
    async run(app, capture) {
      for (const title of ['Headline', 'Objective', 'Declaration']) {
        await app.press(title);
        await capture(title.toLowerCase());
        await app.press('Close');
      }
      await app.press('Personal details');
      await capture('details');
      await app.press('Add link');
      await app.scrollToText('Nationality');
      await capture('details-bottom');
      await app.fillField('Full name', '');
      await app.fillField('Email', 'maya@');
      await app.fillField('Phone', '416');
      await app.press('Save');
      await capture('errors');
      await app.press('Close');
      await capture('discard');
    },
  },
  {
    name: 'forms-job',
    preview: { route: '/resume/showcase/list/experience' },
    async run(app, capture) {
      await app.press('Add job');
      await app.press('Save');
      await capture('required-errors');
      await app.press('Close');
      await app.press('Product Manager');
      await capture('filled');
      await app.press('End');
      await app.press('Year list');
      await capture('year-picker');
      await app.press('2017', 'radio');
      await app.press('November 2017', 'radio');
      await capture('month-picker');
      await app.press('January 2017', 'radio');
      await app.press('Done');
      await app.press('Save');
      await capture('date-error');
      await app.scrollToText('Add bullet point');
      await capture('bullets');
      await app.press('Actions for bullet 2');
      await capture('bullet-menu');
    },
  },
  {
    name: 'forms-items',
    preview: { route: '/resume/showcase' },
    async run(app, capture) {
      const nounByTitle = {
        Education: 'degree',
        Projects: 'project',
        Achievements: 'achievement',
        Languages: 'language',
      };
      for (const [title, noun] of Object.entries(nounByTitle)) {
        await app.press(title);
        await capture(`${noun}-list`);
        await app.press(`Add ${noun}`);
        await capture(noun);
        await app.press('Close');
        await app.press('Done');
      }
    },
  },
];
