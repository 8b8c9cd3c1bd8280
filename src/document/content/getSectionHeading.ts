import type { Resume } from '../../domain/resume/resumeSchema';
import { findCustomSection } from '../../domain/resume/sectionContent';
import { isCustomSectionId, type MovableSectionId } from '../../domain/resume/sectionIds';
import { cleanText } from './cleanText';
import { getTranslation } from './getTranslation';
import type { SectionTopic } from './resumeContent';

export function getSectionTopic(resume: Resume, sectionId: MovableSectionId): SectionTopic {
  if (!isCustomSectionId(sectionId)) return sectionId;
  return findCustomSection(resume, sectionId)?.preset ?? 'custom';
}

/** Returns the heading of `sectionId` in the resume's document language, ignoring a rename. */
export function getDefaultSectionHeading(resume: Resume, sectionId: MovableSectionId): string {
  return getTranslation(resume.documentLanguage).headings[getSectionTopic(resume, sectionId)];
}

/** Returns the printed heading of `sectionId`: the user's own, or else the default. */
export function getSectionHeading(resume: Resume, sectionId: MovableSectionId): string {
  return cleanText(resume.headingBySectionId[sectionId]) || getDefaultSectionHeading(resume, sectionId);
}
