import type { CoverLetter } from '../../domain/coverLetter/coverLetterSchema';
import type { Resume } from '../../domain/resume/resumeSchema';
import type { Settings } from '../../domain/settings';

/** A stored document that this version of the app cannot load. It is kept until the user deletes it. */
export interface UnreadableDocument {
  key: string;
  reason: 'damaged' | 'newerVersion' | 'readFailed';
  /** `null` when `reason` is `readFailed`. */
  content: string | null;
  /** Whether the library holds the recovery copy of `key` instead. */
  isRecovered: boolean;
}

/** Everything that the app stores, as it is held in memory. */
export interface Library {
  resumeById: Record<string, Resume>;
  coverLetters: CoverLetter[];
  settings: Settings;
  exportCount: number;
  draftByKey: Record<string, Record<string, unknown>>;
  unreadableDocuments: UnreadableDocument[];
}

export function createEmptyLibrary(settings: Settings): Library {
  return { resumeById: {}, coverLetters: [], settings, exportCount: 0, draftByKey: {}, unreadableDocuments: [] };
}
