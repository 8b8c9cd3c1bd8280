import { createFakeServices, type FakeServices } from '../../dev/services.fake';
import { buildCoverLetter, buildResume } from '../../tests/support/builders';
import { launchLibrary } from '../../tests/support/launchLibrary';
import { getRecoveryPath } from '../services/storage/recoveryCopies';
import { saveCoverLetter } from './coverLetterStore';
import { flushPendingWrites, getLibraryWriter, stopPersistence } from './persistence';
import { addResume } from './resumeStore';

const DAMAGED_CONTENT = '{"schemaVersion":1,"tit';
const resume = buildResume({ id: 'sales' });

let services: FakeServices;

const repairDocuments = () => getLibraryWriter().repairDocuments(new AbortController().signal);

beforeEach(async () => {
  services = createFakeServices();
  await launchLibrary(services);
  addResume(resume);
  await flushPendingWrites();
});

afterEach(stopPersistence);

describe('an unreadable document', () => {
  it.each([
    ['truncated JSON', DAMAGED_CONTENT, 'damaged'],
    ['an empty value', '', 'damaged'],
    ['a missing field', '{"schemaVersion":1}', 'damaged'],
    ['the ID of another resume', JSON.stringify(resume), 'damaged'],
    ['a newer schemaVersion', '{"schemaVersion":2}', 'newerVersion'],
  ])('with %s is listed beside the readable ones', async (_description, content, reason) => {
    services.keyValueStore.entries.set('resume:broken', content);

    const library = await launchLibrary(services);

    expect(library.resumeById).toEqual({ sales: resume });
    expect(library.unreadableDocuments).toEqual([{ key: 'resume:broken', reason, content, isRecovered: false }]);
  });

  it('is listed when reading its key rejects', async () => {
    services.keyValueStore.entries.set('resume:huge', '{}');
    services.keyValueStore.unreadableKeys.add('resume:huge');

    const library = await launchLibrary(services);

    expect(library.unreadableDocuments).toMatchObject([{ key: 'resume:huge', reason: 'readFailed' }]);
  });

  it('survives a write to its key', async () => {
    const coverLetter = buildCoverLetter();
    services.keyValueStore.entries.set('coverLetters', DAMAGED_CONTENT);
    await launchLibrary(services);

    saveCoverLetter(coverLetter);
    await flushPendingWrites();

    expect(await launchLibrary(services)).toMatchObject({
      coverLetters: [coverLetter],
      unreadableDocuments: [{ content: DAMAGED_CONTENT }],
    });
  });

  it('is not touched by the repair after launch', async () => {
    services.keyValueStore.entries.set('resume:sales', DAMAGED_CONTENT);
    await launchLibrary(services);

    await repairDocuments();

    expect(services.keyValueStore.entries.get('resume:sales')).toBe(DAMAGED_CONTENT);
    expect(JSON.parse(await services.documentFiles.readText(getRecoveryPath('resume:sales')))).toEqual(resume);
  });

  it('is gone after the user deletes it', async () => {
    services.keyValueStore.entries.set('resume:broken', DAMAGED_CONTENT);
    await launchLibrary(services);

    await getLibraryWriter().deleteUnreadableDocument('resume:broken');

    expect((await launchLibrary(services)).unreadableDocuments).toEqual([]);
  });

  it('can be deleted without losing the resume that was recovered in its place', async () => {
    services.keyValueStore.entries.set('resume:sales', DAMAGED_CONTENT);
    await launchLibrary(services);

    await getLibraryWriter().deleteUnreadableDocument('resume:sales');

    expect(await launchLibrary(services)).toMatchObject({ resumeById: { sales: resume }, unreadableDocuments: [] });
  });
});

describe('a recovery copy', () => {
  it('is loaded when the store has no keys', async () => {
    services.keyValueStore.entries.delete('resume:sales');

    expect((await launchLibrary(services)).resumeById).toEqual({ sales: resume });
  });

  it('is loaded when reading its key rejects', async () => {
    services.keyValueStore.unreadableKeys.add('resume:sales');

    expect((await launchLibrary(services)).resumeById).toEqual({ sales: resume });
  });

  it('is loaded in place of a damaged value, which is still listed', async () => {
    services.keyValueStore.entries.set('resume:sales', DAMAGED_CONTENT);

    expect(await launchLibrary(services)).toMatchObject({
      resumeById: { sales: resume },
      unreadableDocuments: [{ content: DAMAGED_CONTENT, isRecovered: true }],
    });
  });

  it('is not loaded in place of a value with a newer schemaVersion', async () => {
    services.keyValueStore.entries.set('resume:sales', '{"schemaVersion":2}');

    expect((await launchLibrary(services)).resumeById).toEqual({});
  });

  it('is written back to the store by the repair after launch', async () => {
    services.keyValueStore.entries.delete('resume:sales');
    await launchLibrary(services);

    await repairDocuments();

    expect(services.keyValueStore.entries.get('resume:sales')).toBe(JSON.stringify(resume));
  });

  it('is rewritten by the repair after launch when it is truncated', async () => {
    await services.documentFiles.writeFile(getRecoveryPath('resume:sales'), DAMAGED_CONTENT);
    await launchLibrary(services);

    await repairDocuments();

    expect(await services.documentFiles.readText(getRecoveryPath('resume:sales'))).toBe(JSON.stringify(resume));
  });
});

describe('launch', () => {
  it('rejects when the keys cannot be listed', async () => {
    jest.spyOn(services.keyValueStore, 'getAllKeys').mockRejectedValue(new Error('database is locked'));

    await expect(launchLibrary(services)).rejects.toThrow('database is locked');
  });

  it('rejects when every read fails', async () => {
    services.keyValueStore.unreadableKeys.add('resume:sales');
    jest.spyOn(services.documentFiles, 'readText').mockRejectedValue(new Error('EIO'));

    await expect(launchLibrary(services)).rejects.toThrow('getItem failed for all 1 keys');
  });

  it('ignores a key that the app does not write', async () => {
    services.keyValueStore.entries.set('anotherLibrary', 'value');

    expect((await launchLibrary(services)).unreadableDocuments).toEqual([]);
  });

  it.each([
    '../outside.jpg',
    'images/../recovery/settings.json',
    '/images/a.jpg',
    'file:///images/a.jpg',
    'images/..',
    'images/',
  ])('drops the stored image path %s', async (photoUri) => {
    services.keyValueStore.entries.set(
      'resume:sales',
      JSON.stringify(buildResume({ id: 'sales', personal: { photoUri } })),
    );

    expect((await launchLibrary(services)).resumeById.sales?.personal.photoUri).toBeNull();
  });
});
