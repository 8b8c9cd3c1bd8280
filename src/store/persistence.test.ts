import { createFakeServices, type FakeServices } from '../../dev/services.fake';
import { SLOW_MODE_DELAY_MS } from '../../dev/standInModes';
import { buildResume } from '../../tests/support/builders';
import { launchLibrary } from '../../tests/support/launchLibrary';
import { removeDraft, saveDraft } from './draftStore';
import { flushPendingWrites, stopPersistence } from './persistence';
import { addResume, removeResume, updateResume, useResumeStore } from './resumeStore';
import { useSaveStatusStore } from './saveStatusStore';
import { useSnackbarStore } from './snackbarStore';

const PHOTO_PATH = 'images/photo.jpg';
const DRAFT_ID = { ownerId: 'sales', formName: 'personal' };

let services: FakeServices;

const renameResume = (title: string) => updateResume('sales', (resume) => ({ ...resume, title }));
const setPhoto = (photoUri: string | null) =>
  updateResume('sales', (resume) => ({ ...resume, personal: { ...resume.personal, photoUri } }));
const getStoredDocument = (key: string) => JSON.parse(services.keyValueStore.entries.get(key) ?? 'null');

beforeEach(async () => {
  jest.useFakeTimers();
  services = createFakeServices();
  await launchLibrary(services);
  await services.documentFiles.writeFile(PHOTO_PATH, 'photo');
  addResume(buildResume({ id: 'sales', title: 'Sales CV', personal: { photoUri: PHOTO_PATH } }));
  addResume(buildResume({ id: 'other' }));
  await flushPendingWrites();
  services.keyValueStore.writtenKeys.length = 0;
});

afterEach(stopPersistence);

describe('debouncing', () => {
  it('writes nothing until 500 ms after the last edit', async () => {
    renameResume('First');
    await jest.advanceTimersByTimeAsync(400);
    renameResume('Second');
    await jest.advanceTimersByTimeAsync(499);

    expect(services.keyValueStore.writtenKeys).toEqual([]);
  });

  it('writes only the key of the edited resume, once', async () => {
    renameResume('First');
    renameResume('Second');
    await jest.advanceTimersByTimeAsync(500);

    expect(services.keyValueStore.writtenKeys).toEqual(['resume:sales']);
  });

  it('stores a draft within 2 s under continuous typing', async () => {
    for (let length = 1; length <= 20; length++) {
      saveDraft(DRAFT_ID, { fullName: 'a'.repeat(length) });
      await jest.advanceTimersByTimeAsync(100);
    }

    expect(getStoredDocument('draft:sales:personal')).toEqual({
      schemaVersion: 1,
      values: { fullName: 'a'.repeat(20) },
    });
  });

  it('keeps writes to one key in order when the first is slow', async () => {
    services.modes.keyValueStore = 'slow';
    renameResume('First');
    await jest.advanceTimersByTimeAsync(500);
    services.modes.keyValueStore = 'working';
    renameResume('Second');
    await jest.advanceTimersByTimeAsync(SLOW_MODE_DELAY_MS);

    expect(getStoredDocument('resume:sales').title).toBe('Second');
  });

  it('discards pending writes when persistence stops', async () => {
    renameResume('Unsaved');
    stopPersistence();
    await jest.runAllTimersAsync();

    expect(getStoredDocument('resume:sales').title).toBe('Sales CV');
  });

  it('reports saving while a write is pending', () => {
    renameResume('Unsaved');

    expect(useSaveStatusStore.getState().saveStatus).toBe('saving');
  });
});

describe('a failed write', () => {
  it.each([
    ['keyValueStore', 'full', 'Storage is full. Free up space to save your changes.'],
    ['fileStore', 'full', 'Storage is full. Free up space to save your changes.'],
    ['keyValueStore', 'failing', 'Could not save your changes.'],
  ] as const)('is reported when %s is %s', async (serviceName, mode, expectedText) => {
    services.modes[serviceName] = mode;
    renameResume('Edited');
    await flushPendingWrites();

    expect(useSnackbarStore.getState().persistentMessage?.text).toBe(expectedText);
    expect(useSaveStatusStore.getState().saveStatus).toBe('failed');
  });

  it('keeps the edit in memory', async () => {
    services.modes.keyValueStore = 'full';
    renameResume('Edited');
    await flushPendingWrites();

    expect(useResumeStore.getState().resumeById.sales?.title).toBe('Edited');
  });

  it('is completed by Retry, which clears the message', async () => {
    services.modes.keyValueStore = 'full';
    renameResume('Edited');
    await flushPendingWrites();
    services.modes.keyValueStore = 'working';

    await useSnackbarStore.getState().persistentMessage?.action?.onPress();

    expect(getStoredDocument('resume:sales').title).toBe('Edited');
    expect(useSnackbarStore.getState().persistentMessage).toBeNull();
  });

  it('keeps the stored draft of a form whose save failed', async () => {
    saveDraft(DRAFT_ID, { title: 'Typed' });
    await flushPendingWrites();
    services.modes.keyValueStore = 'full';

    renameResume('Typed');
    removeDraft(DRAFT_ID);
    await flushPendingWrites();

    expect(getStoredDocument('draft:sales:personal').values).toEqual({ title: 'Typed' });
  });
});

describe('deleting a resume', () => {
  it('is not undone by a write that was pending', async () => {
    renameResume('Edited');
    await jest.advanceTimersByTimeAsync(200);
    removeResume('sales');
    await jest.runAllTimersAsync();

    expect(Object.keys((await launchLibrary(services)).resumeById)).toEqual(['other']);
  });

  it('removes its drafts, recovery copies and images', async () => {
    saveDraft(DRAFT_ID, { fullName: 'Typed' });
    await flushPendingWrites();

    removeResume('sales');
    await flushPendingWrites();

    expect(await services.keyValueStore.getAllKeys()).toEqual(['resume:other']);
    expect(services.documentFiles.listAllPaths()).toEqual(['recovery/resume_003aother.json']);
  });
});

describe('a dropped image', () => {
  it('is deleted once the resume is stored', async () => {
    setPhoto(null);
    await flushPendingWrites();

    expect(await services.documentFiles.hasFile(PHOTO_PATH)).toBe(false);
  });

  it('is kept while the stored resume still refers to it', async () => {
    services.modes.keyValueStore = 'failing';
    setPhoto(null);
    await flushPendingWrites();

    expect(await services.documentFiles.hasFile(PHOTO_PATH)).toBe(true);
  });

  it('is kept when the resume refers to it again before the write', async () => {
    setPhoto(null);
    setPhoto(PHOTO_PATH);
    await flushPendingWrites();

    expect(await services.documentFiles.hasFile(PHOTO_PATH)).toBe(true);
  });
});
