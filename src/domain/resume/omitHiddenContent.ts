import type { ListItem } from './itemSchemas';
import type { Resume } from './resumeSchema';
import type { SectionId } from './sectionIds';

/** Returns `resume` without its hidden items and without the content of its hidden sections. */
export function omitHiddenContent(resume: Resume): Resume {
  const isHidden = (sectionId: SectionId): boolean => resume.hiddenSections.includes(sectionId);
  const getVisibleItems = <Item extends ListItem>(sectionId: SectionId, items: Item[]): Item[] =>
    isHidden(sectionId) ? [] : items.filter((item) => !item.isHidden);

  return {
    ...resume,
    personal: {
      ...resume.personal,
      ...(isHidden('headline') && { headline: '' }),
      ...(isHidden('photo') && { photoUri: null }),
      ...(isHidden('objective') && { objective: '' }),
      ...(isHidden('declaration') && { declaration: '', declarationPlace: null, declarationDate: null }),
      ...(isHidden('signature') && { signatureUri: null }),
    },
    experience: getVisibleItems('experience', resume.experience),
    education: getVisibleItems('education', resume.education),
    projects: getVisibleItems('projects', resume.projects),
    skills: getVisibleItems('skills', resume.skills),
    achievements: getVisibleItems('achievements', resume.achievements),
    languages: getVisibleItems('languages', resume.languages),
    hobbies: getVisibleItems('hobbies', resume.hobbies),
    customSections: resume.customSections.map((section) => ({
      ...section,
      entries: getVisibleItems(section.id, section.entries),
    })),
  };
}
