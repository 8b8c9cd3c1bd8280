import { isCustomSectionId, type SectionId } from '../../domain/resume/sectionIds';

const CARD_LIST_SECTION_IDS: SectionId[] = ['experience', 'education', 'projects', 'achievements', 'languages'];

export function getSectionHref(resumeId: string, sectionId: SectionId): string {
  const isCardList = isCustomSectionId(sectionId) || CARD_LIST_SECTION_IDS.includes(sectionId);
  return isCardList ? `/resume/${resumeId}/list/${sectionId}` : `/resume/${resumeId}/${sectionId}`;
}
