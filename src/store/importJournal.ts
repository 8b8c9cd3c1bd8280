import { z } from 'zod';
import { settingsSchema } from '../domain/settings';
import { removeCoverLetter } from './coverLetterStore';
import { getDraft, removeDraft } from './draftStore';
import { removeResume } from './resumeStore';
import { updateSettings } from './settingsStore';

/** The journal is stored as a draft, because a draft is removed only after every other pending write is stored. */
export const IMPORT_JOURNAL_ID = { ownerId: 'import', formName: 'journal' };

const importJournalSchema = z.object({
  resumeIds: z.array(z.string()),
  coverLetterIds: z.array(z.string()),
  replacedSettings: settingsSchema.nullable(),
});

/** What an import in progress changes. */
export type ImportJournal = z.infer<typeof importJournalSchema>;

export function undoImport({ resumeIds, coverLetterIds, replacedSettings }: ImportJournal): void {
  resumeIds.forEach(removeResume);
  coverLetterIds.forEach(removeCoverLetter);
  if (replacedSettings) updateSettings(replacedSettings);
  removeDraft(IMPORT_JOURNAL_ID);
}

/** Undoes an import during which the app was terminated. Returns whether there was one. */
export function undoInterruptedImport(): boolean {
  const { data: journal, success } = importJournalSchema.safeParse(getDraft(IMPORT_JOURNAL_ID));
  if (journal) undoImport(journal);
  return success;
}
