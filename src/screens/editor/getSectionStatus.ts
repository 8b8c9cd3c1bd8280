import { getSectionLabels } from '../../components/resume/sectionLabels';
import { formatCount } from '../../domain/formatCount';
import type { MissingImages } from '../../domain/images/imageKind';
import type { Resume } from '../../domain/resume/resumeSchema';
import { countSectionContent, hasFullName } from '../../domain/resume/sectionContent';
import type { SectionId } from '../../domain/resume/sectionIds';

export interface SectionStatus {
  state: 'empty' | 'complete' | 'flagged';
  text: string;
}

export function getSectionStatus(resume: Resume, sectionId: SectionId, missingImages: MissingImages): SectionStatus {
  if (sectionId === 'personal' && !hasFullName(resume)) return { state: 'flagged', text: 'Full name is required' };

  const count = countSectionContent(resume, sectionId);
  if (count === 0) return { state: 'empty', text: 'Not added' };
  if (sectionId === 'photo' || sectionId === 'signature') {
    return missingImages[sectionId]
      ? { state: 'flagged', text: 'Image is missing' }
      : { state: 'complete', text: 'Added' };
  }
  return { state: 'complete', text: formatCount(count, ...getSectionLabels(resume, sectionId).unit) };
}
