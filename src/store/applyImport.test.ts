import { range } from 'es-toolkit';
import { strToU8 } from 'fflate';
import { createFakeServices, type FakeServices } from '../../dev/services.fake';
import {
  buildCoverLetter,
  buildResume,
  buildSettings,
  buildSkill,
  creationContext,
  NOW,
} from '../../tests/support/builders';
import { createFaultyStorage } from '../../tests/support/createFaultyStorage';
import { launchLibrary } from '../../tests/support/launchLibrary';
import type { Resume } from '../domain/resume/resumeSchema';
import { decodeBackup } from '../formats/backup/decodeBackup';
import { encodeBackup } from '../formats/backup/encodeBackup';
import { createBackupFile } from '../services/backup/createBackupFile';
import { planImport } from '../services/imports/planImport';
import { readImportFile } from '../services/imports/readImportFile';
import type { StorageServices } from '../services/storage/documentStorage';
import { createEmptyLibrary } from '../services/storage/library';
import { applyImport } from './applyImport';
import { undoInterruptedImport } from './importJournal';
import { getLibrary } from './libraryState';
import { stopPersistence } from './persistence';
import { updateResume } from './resumeStore';
import { updateSettings } from './settingsStore';

// Two images, plus a key and a recovery copy for: the journal, two resumes, letters, settings, the journal's removal.
const IMPORT_WRITE_COUNT = 14;

const resume = buildResume({ id: 'sales', title: 'Sales CV', personal: { photoUri: 'images/photo.jpg' } });
const otherResume = buildResume({ id: 'other', title: 'Other CV', personal: { photoUri: 'images/photo.jpg' } });
const coverLetter = buildCoverLetter();
const settings = buildSettings({ themeMode: 'dark' });

let services: FakeServices;

function buildBackup(resumes: Resume[], imagePath = 'images/photo.jpg'): Uint8Array {
  return encodeBackup({
    manifest: { schemaVersion: 1, createdAt: NOW.toISOString(), resumes, coverLetters: [coverLetter], settings },
    imageByPath: new Map([[imagePath, strToU8('photo')]]),
  });
}

async function importBytes(bytes: Uint8Array, storage: StorageServices = services): Promise<void> {
  const file = { fileName: 'picked', sizeBytes: bytes.length, readBytes: async () => bytes };
  const content = await readImportFile(file, buildSettings(), creationContext);
  await applyImport(storage, {
    content,
    plan: planImport(content, getLibrary(), buildSettings(), creationContext.createId),
  });
}

const importResumeDocument = (document: Resume) => importBytes(strToU8(JSON.stringify(document)));
const listResumes = () => Object.values(getLibrary().resumeById);

beforeEach(async () => {
  services = createFakeServices();
  await launchLibrary(services);
});

afterEach(stopPersistence);

describe('a backup', () => {
  it('restores resumes, letters and settings on a new phone', async () => {
    await importBytes(buildBackup([resume]));

    expect(await launchLibrary(services)).toMatchObject({
      resumeById: { sales: { ...resume, personal: { ...resume.personal, photoUri: expect.any(String) } } },
      coverLetters: [coverLetter],
      settings,
    });
  });

  it('exports again with the library and the image content unchanged', async () => {
    await importBytes(buildBackup([resume]));

    const { uri } = await createBackupFile(services, getLibrary(), NOW);

    expect(decodeBackup(services.disk.get(uri)!)).toEqual({
      manifest: expect.objectContaining({ resumes: listResumes(), coverLetters: [coverLetter], settings }),
      imageByPath: new Map([[listResumes()[0]?.personal.photoUri, strToU8('photo')]]),
    });
  });

  it('adds nothing when it is imported twice', async () => {
    await importBytes(buildBackup([resume]));
    const [library, filePaths] = [getLibrary(), services.documentFiles.listAllPaths()];

    await importBytes(buildBackup([resume]));

    expect([getLibrary(), services.documentFiles.listAllPaths()]).toEqual([library, filePaths]);
  });

  it('adds its version of an edited resume beside it, once', async () => {
    await importBytes(buildBackup([resume]));
    updateResume('sales', (current) => ({ ...current, title: 'Edited' }));

    await importBytes(buildBackup([resume]));
    await importBytes(buildBackup([resume]));

    expect(listResumes().map(({ title }) => title)).toEqual(['Edited', 'Sales CV (imported)']);
  });

  it('does not overwrite settings that the user changed', async () => {
    updateSettings({ paperSize: 'Letter' });

    await importBytes(buildBackup([resume]));

    expect(getLibrary().settings).toEqual(buildSettings({ paperSize: 'Letter' }));
  });

  it('does not overwrite an unreadable resume with the same ID', async () => {
    services.keyValueStore.entries.set('resume:sales', 'damaged');
    await launchLibrary(services);

    await importBytes(buildBackup([resume]));

    expect(services.keyValueStore.entries.get('resume:sales')).toBe('damaged');
    expect(listResumes()).toHaveLength(1);
  });

  it.each(['images/photo.jpg', '../photo.jpg', 'recovery/photo.jpg'])(
    'never writes to its entry name %s',
    async (path) => {
      await importBytes(buildBackup([buildResume({ personal: { photoUri: path } })], path));

      expect([...services.disk.keys()].filter((uri) => uri.endsWith('photo.jpg'))).toEqual([]);
    },
  );

  it.each(range(IMPORT_WRITE_COUNT))('changes nothing when the write at index %i fails', async (writeIndex) => {
    const storage = createFaultyStorage(services);
    await launchLibrary(storage);
    storage.upcomingFailures = [...Array(writeIndex).fill(false), true];

    await expect(importBytes(buildBackup([resume, otherResume]), storage)).rejects.toThrow('Injected failure');

    expect(await launchLibrary(services)).toEqual(createEmptyLibrary(buildSettings()));
    expect(await services.documentFiles.listDirectory('images')).toEqual([]);
  });

  it.each(range(IMPORT_WRITE_COUNT))(
    'is undone at launch when the app is terminated after %i writes',
    async (writeCount) => {
      const storage = createFaultyStorage(services);
      await launchLibrary(storage);
      storage.upcomingFailures = range(100).map((writeIndex) => writeIndex >= writeCount);
      await expect(importBytes(buildBackup([resume, otherResume]), storage)).rejects.toThrow('Injected failure');

      await launchLibrary(services);
      undoInterruptedImport();

      expect(getLibrary()).toEqual(createEmptyLibrary(buildSettings()));
    },
  );
});

describe('a stored resume document', () => {
  it('is imported without its image paths', async () => {
    await importResumeDocument(resume);

    expect(listResumes()).toEqual([{ ...resume, personal: { ...resume.personal, photoUri: null } }]);
  });

  it.each(['../settings', '', 'constructor', '__proto__', 'a:b'])('gets a new ID in place of "%s"', async (id) => {
    await importResumeDocument(buildResume({ id }));

    expect(listResumes()).toMatchObject([{ id: expect.stringMatching(/^id-\d+$/) }]);
  });

  it('gets unique item IDs', async () => {
    await importResumeDocument(buildResume({ skills: [buildSkill({ id: 'same' }), buildSkill({ id: 'same' })] }));

    expect(listResumes()[0]?.skills.map(({ id }) => id)).toEqual(['item-0', 'item-1']);
  });

  it('gets a sectionOrder that lists each section once', async () => {
    await importResumeDocument(buildResume({ sectionOrder: ['objective', 'objective', 'custom-missing'] }));

    expect(listResumes()[0]?.sectionOrder).toEqual(resume.sectionOrder);
  });
});
