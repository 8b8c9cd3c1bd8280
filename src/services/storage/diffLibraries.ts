import { difference, union } from 'es-toolkit';
import { SCHEMA_VERSION } from '../../domain/schemaVersion';
import { listImagePaths } from './imagePaths';
import type { Library } from './library';
import { DRAFT_KEY_PREFIX, RESUME_KEY_PREFIX } from './storageKeys';

/** An image that the document under `key` no longer refers to. */
export interface DroppedImage {
  key: string;
  path: string;
}

interface LibraryChanges {
  /** The new document of each changed key, or `null` for a removed key. */
  documentByKey: Map<string, object | null>;
  droppedImages: DroppedImage[];
}

function listChangedKeys(previous: Record<string, object>, next: Record<string, object>): string[] {
  if (previous === next) return [];
  return union(Object.keys(previous), Object.keys(next)).filter((key) => previous[key] !== next[key]);
}

/** Compares by reference, which suffices because the stores replace only what changed. */
export function diffLibraries(previous: Library, next: Library): LibraryChanges {
  const schemaVersion = SCHEMA_VERSION;
  const { resumeById, draftByKey, coverLetters, settings, exportCount } = next;
  const documentByKey = new Map<string, object | null>();
  const droppedImages: DroppedImage[] = [];

  for (const resumeId of listChangedKeys(previous.resumeById, resumeById)) {
    const previousResume = previous.resumeById[resumeId];
    const resume = resumeById[resumeId];
    const key = RESUME_KEY_PREFIX + resumeId;
    documentByKey.set(key, resume ?? null);
    if (!previousResume) continue;
    const droppedPaths = difference(listImagePaths(previousResume), resume ? listImagePaths(resume) : []);
    droppedImages.push(...droppedPaths.map((path) => ({ key, path })));
  }
  for (const draftKey of listChangedKeys(previous.draftByKey, draftByKey)) {
    const values = draftByKey[draftKey];
    documentByKey.set(DRAFT_KEY_PREFIX + draftKey, values ? { schemaVersion, values } : null);
  }
  if (coverLetters !== previous.coverLetters) documentByKey.set('coverLetters', { schemaVersion, coverLetters });
  if (exportCount !== previous.exportCount) documentByKey.set('exportCount', { schemaVersion, exportCount });
  if (settings !== previous.settings) documentByKey.set('settings', settings);

  return { documentByKey, droppedImages };
}
