import type { ListItem } from './itemSchemas';
import type { Resume } from './resumeSchema';
import type { SectionId } from './sectionIds';

/** Returns `resume` without its hidden items and without the text of its hidden sections. */
export function omitHiddenContent(resume: Resume): Resume {
  const isVisible = (sectionId: SectionId): boolean => !resume.hiddenSections.includes(sectionId);
  const getVisibleText = (key: 'headline' | 'objective' | 'declaration'): string =>
    isVisible(key) ? resume.personal[key] : '';
  const getVisibleItems = <Item extends ListItem>(sectionId: SectionId, items: Item[]): Item[] =>
    isVisible(sectionId) ? items.filter((item) => !item.isHidden) : [];

  return {
    ...resume,
    personal: {
      ...resume.personal,
      headline: getVisibleText('headline'),
      objective: getVisibleText('objective'),
      declaration: getVisibleText('declaration'),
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
