import { getDraft, removeDraft, saveDraft, type DraftId } from '../../../store/draftStore';

// The text of a quick add field is held only as a draft, so it survives leaving the screen and termination.

export function getPendingText(draftId: DraftId): string {
  const text = getDraft(draftId)?.text;
  return typeof text === 'string' ? text : '';
}

export function setPendingText(draftId: DraftId, text: string): void {
  if (text === '') removeDraft(draftId);
  else saveDraft(draftId, { text });
}
