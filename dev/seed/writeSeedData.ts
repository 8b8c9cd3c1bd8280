import type { CoverLetter } from '../../src/domain/coverLetter/coverLetterSchema';
import type { Resume } from '../../src/domain/resume/resumeSchema';
import { SCHEMA_VERSION } from '../../src/domain/schemaVersion';
import type { Settings } from '../../src/domain/settings';
import type { StorageServices } from '../../src/services/storage/documentStorage';
import { RESUME_KEY_PREFIX } from '../../src/services/storage/storageKeys';
import { decodeBase64 } from '../base64';

export interface SeedData {
  resumes?: Resume[];
  /** Replaces the stored list. */
  coverLetters?: CoverLetter[];
  settings?: Settings;
  /** By path relative to the document directory. */
  imageBase64ByPath?: Record<string, string>;
}

/** Writes `seedData` in the stored format. The app reads it on its next launch. */
export async function writeSeedData(
  { keyValueStore, documentFiles }: StorageServices,
  seedData: SeedData,
): Promise<void> {
  const { resumes = [], coverLetters, settings, imageBase64ByPath = {} } = seedData;
  const writeDocument = (key: string, value: object): Promise<void> =>
    keyValueStore.setItem(key, JSON.stringify(value));

  for (const [path, base64] of Object.entries(imageBase64ByPath)) {
    await documentFiles.writeFile(path, decodeBase64(base64));
  }
  for (const resume of resumes) await writeDocument(RESUME_KEY_PREFIX + resume.id, resume);
  if (coverLetters) await writeDocument('coverLetters', { schemaVersion: SCHEMA_VERSION, coverLetters });
  if (settings) await writeDocument('settings', settings);
}
