import type { CustomEntry, CustomSection, CustomSectionPreset, ListItem, Period } from './itemSchemas';
import type { Resume } from './resumeSchema';
import { findCustomSection } from './sectionContent';
import type { CustomSectionId, ListSectionKey } from './sectionIds';

/** Typed access to the items of one section, wherever the resume stores them. */
export interface ListSection<Item extends ListItem> {
  id: ListSectionKey | CustomSectionId;
  topic: ListSectionKey | CustomSectionPreset;
  getItems: (resume: Resume) => Item[];
  setItems: (resume: Resume, items: Item[]) => Resume;
  /** Returns the items of every section of `resume` that has the same topic. */
  getTopicItems: (resume: Resume) => Item[];
  getTitle: (item: Item) => string;
  createItem: (id: string, title: string) => Item;
}

type ItemByKey = { [Key in ListSectionKey]: Resume[Key][number] };
type ItemsByKey = { [Key in ListSectionKey]: ItemByKey[Key][] };

const EMPTY_PERIOD: Period = { startMonth: null, endMonth: null, current: false };

function createBuiltInSection<Key extends ListSectionKey>(
  key: Key,
  itemFunctions: Pick<ListSection<ItemByKey[Key]>, 'getTitle' | 'createItem'>,
): ListSection<ItemByKey[Key]> {
  const getItems = (resume: ItemsByKey): ItemByKey[Key][] => resume[key];
  return {
    id: key,
    topic: key,
    getItems,
    setItems: (resume, items) => ({ ...resume, [key]: items }),
    getTopicItems: getItems,
    ...itemFunctions,
  };
}

export const EXPERIENCE_SECTION = createBuiltInSection('experience', {
  getTitle: ({ role }) => role,
  createItem: (id, role) => ({
    id,
    isHidden: false,
    role,
    company: '',
    location: null,
    ...EMPTY_PERIOD,
    summary: null,
    details: [],
  }),
});

export const EDUCATION_SECTION = createBuiltInSection('education', {
  getTitle: ({ degree }) => degree,
  createItem: (id, degree) => ({ id, isHidden: false, degree, institution: '', ...EMPTY_PERIOD, grade: null }),
});

export const PROJECTS_SECTION = createBuiltInSection('projects', {
  getTitle: ({ name }) => name,
  createItem: (id, name) => ({ id, isHidden: false, name, role: null, description: '', tech: null, link: null }),
});

export const SKILLS_SECTION = createBuiltInSection('skills', {
  getTitle: ({ name }) => name,
  createItem: (id, name) => ({ id, isHidden: false, name, level: 0, group: null }),
});

export const ACHIEVEMENTS_SECTION = createBuiltInSection('achievements', {
  getTitle: ({ text }) => text,
  createItem: (id, text) => ({ id, isHidden: false, text, year: null }),
});

export const LANGUAGES_SECTION = createBuiltInSection('languages', {
  getTitle: ({ name }) => name,
  createItem: (id, name) => ({ id, isHidden: false, name, proficiency: 'conversational' }),
});

export const HOBBIES_SECTION = createBuiltInSection('hobbies', {
  getTitle: ({ text }) => text,
  createItem: (id, text) => ({ id, isHidden: false, text }),
});

export function createCustomListSection({ id: sectionId, preset }: CustomSection): ListSection<CustomEntry> {
  return {
    id: sectionId,
    topic: preset,
    getItems: (resume) => findCustomSection(resume, sectionId)?.entries ?? [],
    setItems: (resume, entries) => ({
      ...resume,
      customSections: resume.customSections.map((section) =>
        section.id === sectionId ? { ...section, entries } : section,
      ),
    }),
    getTopicItems: (resume) =>
      resume.customSections.flatMap((section) => (section.preset === preset ? section.entries : [])),
    getTitle: ({ title }) => title,
    createItem: (id, title) => ({
      id,
      isHidden: false,
      title,
      subtitle: null,
      ...EMPTY_PERIOD,
      link: null,
      description: '',
    }),
  };
}
