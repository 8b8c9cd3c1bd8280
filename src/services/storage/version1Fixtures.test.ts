import { readFileSync } from 'node:fs';
import { createFakeServices } from '../../../dev/services.fake';
import documentByKey from '../../../tests/fixtures/version1/storedDocuments.json';
import { buildSettings } from '../../../tests/support/builders';
import { decodeBackup } from '../../formats/backup/decodeBackup';
import { loadLibrary } from './loadLibrary';

// The fixtures are what version 1 left on users' phones. Never regenerate them; migrate on load instead.
const BACKUP_PATH = require.resolve('../../../tests/fixtures/version1/backup.zip');
const resume = documentByKey['resume:3f0c1a52-7d1e-4b58-9a44-0c6f2f1d8e01'];
const { settings } = documentByKey;
const { coverLetters } = documentByKey.coverLetters;

it('loads every document that version 1 stored', async () => {
  const services = createFakeServices();
  for (const [key, document] of Object.entries(documentByKey)) {
    await services.keyValueStore.setItem(key, JSON.stringify(document));
  }

  expect(await loadLibrary(services, buildSettings())).toEqual({
    resumeById: { [resume.id]: resume },
    coverLetters,
    settings,
    exportCount: 4,
    draftByKey: { [`${resume.id}:headline`]: { headline: 'Senior Prod' } },
    unreadableDocuments: [],
  });
});

it('reads a backup that version 1 exported', () => {
  const { manifest, imageByPath } = decodeBackup(readFileSync(BACKUP_PATH));

  expect(manifest).toMatchObject({ resumes: [resume], coverLetters, settings });
  expect([...imageByPath.keys()]).toEqual(['images/photo.jpg', 'images/signature.png']);
});
