import type { UnreadableDocument } from '../../services/storage/library';
import { getDocumentType, type DocumentType } from '../../services/storage/storageKeys';

const SUBJECT_BY_DOCUMENT_TYPE: Record<DocumentType, string> = {
  resume: 'A resume',
  coverLetters: 'Your cover letters',
  settings: 'Your settings',
  exportCount: 'The export counter',
  draft: 'A draft',
};

const TEXT_BY_REASON: Record<UnreadableDocument['reason'], string> = {
  damaged: 'The saved data is damaged. It stays on this phone until you delete it, and you can export it as a file.',
  newerVersion: 'The data was saved by a newer version of Hireleaf. Update the app, or export it as a file.',
  readFailed: 'This phone’s storage did not return the data. Nothing was changed or deleted.',
};

export function describeUnreadableDocument({ key, reason, isRecovered }: UnreadableDocument): {
  title: string;
  text: string;
} {
  const subject = SUBJECT_BY_DOCUMENT_TYPE[getDocumentType(key) ?? 'resume'];
  if (!isRecovered) return { title: `${subject} could not be opened`, text: TEXT_BY_REASON[reason] };
  return {
    title: `${subject} had to be recovered`,
    text: 'The saved data was damaged, so Hireleaf opened its recovery copy. You can export or delete the damaged data.',
  };
}
