export const RESUME_KEY_PREFIX = 'resume:';
export const DRAFT_KEY_PREFIX = 'draft:';
/** An unreadable document moves to `unreadable:{key}:{timestamp}` before its own key is written. */
export const UNREADABLE_KEY_PREFIX = 'unreadable:';

const DOCUMENT_TYPES = ['resume', 'coverLetters', 'settings', 'exportCount', 'draft'] as const;

export type DocumentType = (typeof DOCUMENT_TYPES)[number];

/** Returns `undefined` for a key that this version of the app does not write. */
export function getDocumentType(key: string): DocumentType | undefined {
  const typeSegment = key.split(':')[key.startsWith(UNREADABLE_KEY_PREFIX) ? 1 : 0];
  return DOCUMENT_TYPES.find((documentType) => documentType === typeSegment);
}
