import { union, uniq } from 'es-toolkit';
import type { Resume } from '../../domain/resume/resumeSchema';
import { type CustomSectionId, isCustomSectionId, MOVABLE_SECTION_KEYS } from '../../domain/resume/sectionIds';

/** Whether `id` can be used in a route, a storage key, a file name and as an object key. */
export function isValidId(id: string): boolean {
  return /^[A-Za-z0-9-]{1,64}$/.test(id) && id !== 'new' && !(id in Object.prototype);
}

function hasValidIds(items: { id: string }[]): boolean {
  const ids = items.map(({ id }) => id);
  return ids.every(isValidId) && uniq(ids).length === ids.length;
}

function repairItemIds<Item extends { id: string }>(items: Item[], idPrefix = 'item'): Item[] {
  return hasValidIds(items) ? items : items.map((item, index) => ({ ...item, id: `${idPrefix}-${index}` }));
}

/**
 * Gives a resume that was edited outside the app unique, valid item IDs and a `sectionOrder` that lists each section
 * once. A resume that the app wrote is returned with equal content.
 */
export function repairResumeIds(resume: Resume): Resume {
  const customSections = repairItemIds(resume.customSections, 'custom').map((section) => ({
    ...section,
    entries: repairItemIds(section.entries),
  }));
  const sectionIds = [...MOVABLE_SECTION_KEYS, ...customSections.map(({ id }) => id)];

  /** Returns the ID that each section with `sectionId` has after the repair. */
  function getRepairedIds<Id extends string>(sectionId: Id): (Id | CustomSectionId)[] {
    if (!isCustomSectionId(sectionId)) return [sectionId];
    return customSections.flatMap(({ id }, index) => (resume.customSections[index]?.id === sectionId ? [id] : []));
  }

  const headingEntries = Object.entries(resume.headingBySectionId).flatMap(([sectionId, heading]) =>
    getRepairedIds(sectionId).map((repairedId) => [repairedId, heading]),
  );
  return {
    ...resume,
    experience: repairItemIds(resume.experience),
    education: repairItemIds(resume.education),
    projects: repairItemIds(resume.projects),
    skills: repairItemIds(resume.skills),
    achievements: repairItemIds(resume.achievements),
    languages: repairItemIds(resume.languages),
    hobbies: repairItemIds(resume.hobbies),
    customSections,
    sectionOrder: union(resume.sectionOrder.flatMap(getRepairedIds), sectionIds),
    hiddenSections: resume.hiddenSections.flatMap(getRepairedIds),
    headingBySectionId: Object.fromEntries(headingEntries),
  };
}
