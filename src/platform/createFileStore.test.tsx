import { Paths } from 'expo-file-system';
import { createFakeFileStore } from '../../dev/fileStore.fake';
import { failFileWrites, resetNativeFiles } from '../../tests/support/nativeFiles';
import type { FileStore } from '../services/interfaces/storage';
import { StorageFullError } from '../services/StorageFullError';
import { createFileStore } from './createFileStore';

afterEach(resetNativeFiles);

describe.each([
  ['the device file store', () => createFileStore(Paths.document)],
  ['the fake file store', () => createFakeFileStore()],
])('%s', (_name, createStore) => {
  let store: FileStore;

  beforeEach(async () => {
    store = createStore();
    await store.writeFile('images/photo.jpg', 'photo');
  });

  it('reads a file as base64', async () => {
    expect(await store.readBase64('images/photo.jpg')).toBe(btoa('photo'));
  });

  it('reads back written bytes', async () => {
    await store.writeFile('data', Uint8Array.of(0, 128, 255));

    expect([...(await store.readBytes('data'))]).toEqual([0, 128, 255]);
  });

  it('reports the size in UTF-8 bytes', async () => {
    await store.writeFile('name.txt', '林');

    expect(await store.getSizeBytes('name.txt')).toBe(3);
  });

  it('rejects a read of a missing file', async () => {
    await expect(store.readText('missing.txt')).rejects.toThrow();
  });

  it('lists the decoded names of direct children', async () => {
    await store.writeFile('images/José/nested.jpg', 'nested');

    expect((await store.listDirectory('images')).sort()).toEqual(['José', 'photo.jpg']);
  });

  it('lists nothing for a missing directory', async () => {
    expect(await store.listDirectory('missing')).toEqual([]);
  });

  it('overwrites the destination of a copy', async () => {
    await store.writeFile('copy.jpg', 'previous');

    await store.copyFile('images/photo.jpg', 'copy.jpg');

    expect(await store.readText('copy.jpg')).toBe('photo');
  });

  it('moves a file into a new directory', async () => {
    await store.moveFile(store.getUri('images/photo.jpg'), 'exports/1/photo.jpg');

    expect(await store.readText('exports/1/photo.jpg')).toBe('photo');
    expect(await store.hasFile('images/photo.jpg')).toBe(false);
  });

  it.each(['images/photo.jpg', 'images'])('deletes the path %s', async (path) => {
    await store.deletePath(path);

    expect(await store.hasFile('images/photo.jpg')).toBe(false);
  });

  it('deletes nothing for a missing path', async () => {
    await store.deletePath('image');

    expect(await store.hasFile('images/photo.jpg')).toBe(true);
  });
});

it('rejects a device write with StorageFullError when no space is left', async () => {
  failFileWrites('ENOSPC');

  await expect(createFileStore(Paths.document).writeFile('a.txt', 'a')).rejects.toBeInstanceOf(StorageFullError);
});
