import { strToU8 } from 'fflate';
import { buildResume, buildSettings, creationContext } from '../../../tests/support/builders';
import { readImportFile } from './readImportFile';

const MEGABYTE = 1024 * 1024;

function readText(fileName: string, text: string) {
  const bytes = strToU8(text);
  return readImportFile(
    { fileName, sizeBytes: bytes.length, readBytes: async () => bytes },
    buildSettings(),
    creationContext,
  );
}

const readJson = (json: unknown) => readText('resume.json', JSON.stringify(json));

it('reads a JSON Resume', async () => {
  const { resumes } = await readJson({ basics: { name: 'Ira Novak' } });

  expect(resumes).toMatchObject([{ personal: { fullName: 'Ira Novak' } }]);
});

it('notes that a stored resume document does not contain its photo', async () => {
  const { notes } = await readJson(buildResume({ personal: { photoUri: 'images/photo.jpg' } }));

  expect(notes).toEqual([{ kind: 'omitted', message: 'The photo is not part of this file.' }]);
});

it('names the invalid field of a stored resume document', async () => {
  await expect(readJson({ ...buildResume(), accentColor: 'red' })).rejects.toThrow(
    '“accentColor” is missing or invalid',
  );
});

it('refuses a stored document with a newer schemaVersion', async () => {
  await expect(readJson({ schemaVersion: 2 })).rejects.toThrow('from a newer version of Hireleaf');
});

it('recognizes a PDF whose name has no extension', async () => {
  await expect(readText('document:1234', '%PDF-1.7')).rejects.toThrow('PDF and Word files cannot be imported');
});

it.each([
  ['resume.json', 5 * MEGABYTE + 1, 'over 5 MB'],
  ['backup.zip', 50 * MEGABYTE + 1, 'over 50 MB'],
])('refuses %s of %i bytes without reading it', async (fileName, sizeBytes, expectedMessage) => {
  const readBytes = jest.fn();

  await expect(readImportFile({ fileName, sizeBytes, readBytes }, buildSettings(), creationContext)).rejects.toThrow(
    expectedMessage,
  );
  expect(readBytes).not.toHaveBeenCalled();
});
