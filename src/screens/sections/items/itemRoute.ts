import type { SectionId } from '../../../domain/resume/sectionIds';
import type { DraftId } from '../../../store/draftStore';

/** The `itemId` route parameter that creates an item. */
export const NEW_ITEM_ID = 'new';

export function getItemHref(resumeId: string, sectionId: SectionId, itemId: string): string {
  return `/resume/${resumeId}/item/${sectionId}/${itemId}`;
}

export function getItemDraftId(resumeId: string, sectionId: SectionId, itemId: string): DraftId {
  return { ownerId: resumeId, formName: `${sectionId}-${itemId}` };
}
