import { Directory, File, Paths } from 'expo-file-system';
import { failFileWrites, resetNativeFiles, writeCacheFile } from '../../tests/support/nativeFiles';
import { StorageFullError } from '../services/StorageFullError';
import { fileDialogs } from './fileDialogs';

afterEach(resetNativeFiles);

describe('saveFile', () => {
  const mockDirectoryPicker = () => jest.spyOn(Directory, 'pickDirectoryAsync');
  const readSavedText = (fileName: string) => new File(Paths.document, fileName).textSync();

  beforeEach(() => {
    mockDirectoryPicker().mockResolvedValue(Paths.document);
  });

  it('writes the file into the picked directory', async () => {
    expect(await fileDialogs.saveFile(writeCacheFile('Resume.pdf', 'new'))).toBe('Resume.pdf');
    expect(readSavedText('Resume.pdf')).toBe('new');
  });

  it('keeps an existing file of the same name', async () => {
    new File(Paths.document, 'Resume.pdf').write('existing');

    expect(await fileDialogs.saveFile(writeCacheFile('Resume.pdf', 'new'))).toBe('Resume_2.pdf');
    expect(readSavedText('Resume.pdf')).toBe('existing');
  });

  it('leaves no partial file when the disk is full', async () => {
    const file = writeCacheFile('Resume.pdf');
    failFileWrites('ENOSPC');

    await expect(fileDialogs.saveFile(file)).rejects.toBeInstanceOf(StorageFullError);
    expect(Paths.document.list()).toEqual([]);
  });

  it.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])('resolves to null for %s', async (code) => {
    mockDirectoryPicker().mockRejectedValue(Object.assign(new Error('Cancelled'), { code }));

    expect(await fileDialogs.saveFile(writeCacheFile('Resume.pdf'))).toBeNull();
  });

  it('rethrows another picker error', async () => {
    mockDirectoryPicker().mockRejectedValue(new Error('No activity found'));

    await expect(fileDialogs.saveFile(writeCacheFile('Resume.pdf'))).rejects.toThrow('No activity found');
  });
});

describe('pickFile', () => {
  const mockFilePicker = (): jest.SpyInstance => jest.spyOn(File, 'pickFileAsync');

  it('returns the name, size and content of the picked file', async () => {
    mockFilePicker().mockResolvedValue({ canceled: false, result: new File(writeCacheFile('resume.json', '{}').uri) });

    const pickedFile = await fileDialogs.pickFile();

    expect(pickedFile).toMatchObject({ fileName: 'resume.json', sizeBytes: 2 });
    expect(new TextDecoder().decode(await pickedFile?.readBytes())).toBe('{}');
  });

  it('resolves to null on cancel', async () => {
    mockFilePicker().mockResolvedValue({ canceled: true, result: null });

    expect(await fileDialogs.pickFile()).toBeNull();
  });
});
