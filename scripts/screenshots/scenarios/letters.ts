import { setStandInModes } from '../../preview/openPreview';
import type { Scenario } from '../scenario';

export const LETTER_SCENARIOS: Scenario[] = [
  {
    name: 'letters',
    preview: { route: '/letters' },
    async run(app, capture) {
      await capture('list');
      await app.press('Product roles');
      await capture('editor');
      await app.press('Close');
      await app.press('Actions for Product roles');
      await capture('actions');
      await app.press('Delete');
      await capture('delete');
    },
  },
  {
    name: 'letters-empty',
    preview: { route: '/letters', coverLetters: [] },
    async run(app, capture) {
      await capture('list');
      await app.press('Create cover letter');
      await capture('editor');
      await app.press('Save');
      await capture('errors');
    },
  },
  {
    name: 'email',
    preview: { route: '/resume/showcase/email', modes: { mailComposer: 'noMailApp' } },
    async run(app, capture) {
      await app.waitForText(/\d KB/);
      await capture('initial');
      await app.press('Letter');
      await capture('letter-selector');
      await app.press('New text', 'radio');
      await app.press('Open in mail app');
      await capture('new-text-error');
      await app.press('Letter');
      await app.press('Product roles', 'radio');
      await app.press('As attached PDF', 'radio');
      await app.scrollToText('As attached PDF');
      await capture('letter-attached');
      await app.press('Preview the letter PDF');
      await app.waitForText('1 page');
      await capture('letter-preview');
      await app.press('Back');
      await app.press('Open in mail app');
      await app.waitForText('Share resume');
      await capture('no-mail-app');
      await app.press('Close');
      await setStandInModes(app.page, {});
      await app.press('Open in mail app');
      await app.page.getByRole('dialog', { name: 'Mail composer' }).getByRole('button').tap();
      await capture('unknown-outcome');
    },
  },
  {
    name: 'email-failure',
    preview: { route: '/resume/showcase/email', coverLetters: [], modes: { pdfPrinter: 'failing' } },
    async run(app, capture) {
      await app.waitForText('Could not create PDF');
      await capture('attachment');
    },
  },
];
