import { compact } from 'es-toolkit';
import { countWords } from '../countWords';
import type { CustomSection } from './itemSchemas';
import type { Personal, Resume } from './resumeSchema';
import { isCustomSectionId, PINNED_SECTION_KEYS, type SectionId } from './sectionIds';

export function hasFullName(resume: Resume): boolean {
  return resume.personal.fullName.trim() !== '';
}

export function findCustomSection(resume: Resume, sectionId: string): CustomSection | undefined {
  return resume.customSections.find(({ id }) => id === sectionId);
}

function countPersonalDetails(personal: Personal): number {
  const { fullName, email, phone, website, links, address, city, dateOfBirth, nationality } = personal;
  return compact([fullName, email, phone, website, ...links, address, city, dateOfBirth, nationality]).length;
}

/** A place and date also print without a text, as they do at the end of a German resume. */
function countDeclarationWords({ declaration, declarationPlace, declarationDate }: Personal): number {
  return countWords(declaration || compact([declarationPlace, declarationDate]).join(' '));
}

/** Returns a section's size in its own unit: items, words, filled fields or images. */
export function countSectionContent(resume: Resume, sectionId: SectionId): number {
  if (isCustomSectionId(sectionId)) return findCustomSection(resume, sectionId)?.entries.length ?? 0;
  switch (sectionId) {
    case 'personal':
      return countPersonalDetails(resume.personal);
    case 'photo':
      return resume.personal.photoUri ? 1 : 0;
    case 'signature':
      return resume.personal.signatureUri ? 1 : 0;
    case 'headline':
    case 'objective':
      return countWords(resume.personal[sectionId]);
    case 'declaration':
      return countDeclarationWords(resume.personal);
    default:
      return resume[sectionId].length;
  }
}

export function getCompletion(resume: Resume): { completedCount: number; sectionCount: number } {
  const sectionIds = [...PINNED_SECTION_KEYS, ...resume.sectionOrder];
  const completedIds = sectionIds.filter((sectionId) =>
    sectionId === 'personal' ? hasFullName(resume) : countSectionContent(resume, sectionId) > 0,
  );
  return { completedCount: completedIds.length, sectionCount: sectionIds.length };
}
