import { omit, takeRightWhile, without, xor } from 'es-toolkit';
import { moveItem } from '../moveItem';
import type { CustomSectionPreset } from './itemSchemas';
import type { Resume } from './resumeSchema';
import type { CustomSectionId, MovableSectionId, SectionId } from './sectionIds';

export function toggleSectionVisibility(resume: Resume, sectionId: SectionId): Resume {
  return { ...resume, hiddenSections: xor(resume.hiddenSections, [sectionId]) };
}

export function moveSection(resume: Resume, fromIndex: number, toIndex: number): Resume {
  return { ...resume, sectionOrder: moveItem(resume.sectionOrder, fromIndex, toIndex) };
}

/** Sets the printed heading. An empty `heading` restores the default. */
export function renameSection(resume: Resume, sectionId: SectionId, heading: string): Resume {
  const otherHeadings = omit(resume.headingBySectionId, [sectionId]);
  return { ...resume, headingBySectionId: heading ? { ...otherHeadings, [sectionId]: heading } : otherHeadings };
}

/** Appends `sectionIds`, keeping a declaration and signature that end the resume at its end. */
export function insertSectionIds(sectionOrder: MovableSectionId[], sectionIds: MovableSectionId[]): MovableSectionId[] {
  const closingIds = takeRightWhile(sectionOrder, (id) => id === 'declaration' || id === 'signature');
  return [...without(sectionOrder, ...closingIds), ...sectionIds, ...closingIds];
}

export function addCustomSection(resume: Resume, sectionId: CustomSectionId, preset: CustomSectionPreset): Resume {
  return {
    ...resume,
    customSections: [...resume.customSections, { id: sectionId, preset, entries: [] }],
    sectionOrder: insertSectionIds(resume.sectionOrder, [sectionId]),
  };
}

export function removeCustomSection(resume: Resume, sectionId: CustomSectionId): Resume {
  return {
    ...resume,
    customSections: resume.customSections.filter(({ id }) => id !== sectionId),
    sectionOrder: without(resume.sectionOrder, sectionId),
    hiddenSections: without(resume.hiddenSections, sectionId),
    headingBySectionId: omit(resume.headingBySectionId, [sectionId]),
  };
}
