import { difference, union } from 'es-toolkit';
import { SCHEMA_VERSION } from '../../domain/schemaVersion';
import { listImagePaths } from './imagePaths';
import type { Library } from './library';
import { DRAFT_KEY_PREFIX, RESUME_KEY_PREFIX } from './storageKeys';

export interface LibraryChanges {
  /** The new document of each changed key, or `null` for a removed key. */
  documentByKey: Map<string, object | null>;
  droppedImagePaths: string[];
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
  const droppedImagePaths: string[] = [];

  for (const resumeId of listChangedKeys(previous.resumeById, resumeById)) {
    const previousResume = previous.resumeById[resumeId];
    const resume = resumeById[resumeId];
    documentByKey.set(RESUME_KEY_PREFIX + resumeId, resume ?? null);
    if (!previousResume) continue;
    droppedImagePaths.push(...difference(listImagePaths(previousResume), resume ? listImagePaths(resume) : []));
  }
  for (const draftKey of listChangedKeys(previous.draftByKey, draftByKey)) {
    const values = draftByKey[draftKey];
    documentByKey.set(DRAFT_KEY_PREFIX + draftKey, values ? { schemaVersion, values } : null);
  }
  if (coverLetters !== previous.coverLetters) documentByKey.set('coverLetters', { schemaVersion, coverLetters });
  if (exportCount !== previous.exportCount) documentByKey.set('exportCount', { schemaVersion, exportCount });
  if (settings !== previous.settings) documentByKey.set('settings', settings);

  return { documentByKey, droppedImagePaths };
}
