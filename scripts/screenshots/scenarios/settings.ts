import typicalResume from '../../../dev/fixtures/typical.json';
import { downloadFile } from '../../preview/fileTransfers';
import type { Scenario } from '../scenario';

const RESUME_WITH_IMPORT_NOTES = {
  ...typicalResume,
  basics: { ...typicalResume.basics, email: 'marisol at example.com', image: 'https://example.com/marisol.jpg' },
  patents: [{ title: 'Bedside alarm' }],
};

export const SETTINGS_SCENARIOS: Scenario[] = [
  {
    name: 'settings',
    preview: { route: '/settings' },
    async run(app, capture) {
      await capture('top');
      await app.press('Accent colors');
      await capture('accent-colors');
      await app.press('Done');
      await app.scrollToText('Font licenses');
      await capture('bottom');
      await app.press('Font licenses');
      await capture('licenses');
    },
  },
  {
    name: 'backup',
    preview: { route: '/settings' },
    async run(app, capture) {
      await app.press('Export a backup');
      await capture('export');
      const { fileName, bytes } = await downloadFile(app.getControl('Save to device'));
      const backupFile = { name: fileName, mimeType: 'application/zip', buffer: bytes };
      await app.chooseFile('Import a file', backupFile);
      await app.waitForText('Backup from');
      await capture('import-nothing-new');
      await app.press('Close');
      await app.press('Delete all data');
      await app.fillField('Type DELETE to confirm', 'DELETE');
      await capture('delete-all');
      await app.press('Delete all');
      await app.waitForText('No resumes yet');
      await app.press('Settings', 'tab');
      await app.chooseFile('Import a file', backupFile);
      await app.waitForText('Backup from');
      await capture('import-summary');
    },
  },
  {
    name: 'import',
    preview: {},
    async run(app, capture) {
      await app.chooseFile('Import', {
        name: 'resume.json',
        mimeType: 'application/json',
        buffer: Buffer.from(JSON.stringify(RESUME_WITH_IMPORT_NOTES)),
      });
      await app.waitForText('In this file');
      await capture('summary');
      await app.press('Close');
      await app.chooseFile('Import', { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('Notes') });
      await capture('unsupported-file');
    },
  },
];
