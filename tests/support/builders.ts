import type { CoverLetter } from '../../src/domain/coverLetter/coverLetterSchema';
import { createResume } from '../../src/domain/resume/createResume';
import type * as Items from '../../src/domain/resume/itemSchemas';
import type { Personal, Resume } from '../../src/domain/resume/resumeSchema';
import { MOVABLE_SECTION_KEYS } from '../../src/domain/resume/sectionIds';
import { createDefaultSettings, type Settings } from '../../src/domain/settings';

export const NOW = new Date('2027-01-09T12:00:00Z');

let idCount = 0;
const createId = () => `id-${++idCount}`;

export const creationContext = { createId, now: NOW };

function defineItemBuilder<Item extends Items.ListItem>(defaults: Omit<Item, keyof Items.ListItem>) {
  return (overrides: Partial<Item> = {}) => ({ id: createId(), isHidden: false, ...defaults, ...overrides });
}

export const buildExperience = defineItemBuilder<Items.Experience>({
  role: 'Product Manager',
  company: 'Fernhill Market',
  location: null,
  startMonth: '2020-01',
  endMonth: '2022-02',
  current: false,
  summary: null,
  details: [],
});

export const buildEducation = defineItemBuilder<Items.Education>({
  degree: 'BSc Computer Science',
  institution: 'Port Ellery University',
  startMonth: '2011-09',
  endMonth: '2015-05',
  current: false,
  grade: null,
});

export const buildProject = defineItemBuilder<Items.Project>({
  name: 'Open Fees Index',
  role: null,
  description: '',
  tech: null,
  link: null,
});

export const buildSkill = defineItemBuilder<Items.Skill>({ name: 'SQL', level: 0, group: null });
export const buildAchievement = defineItemBuilder<Items.Achievement>({ text: 'Product of the Year', year: null });
export const buildHobby = defineItemBuilder<Items.Hobby>({ text: 'Rowing' });
export const buildLanguage = defineItemBuilder<Items.Language>({ name: 'French', proficiency: 'fluent' });

export const buildCustomEntry = defineItemBuilder<Items.CustomEntry>({
  title: 'Basic Life Support',
  subtitle: null,
  startMonth: null,
  endMonth: null,
  current: false,
  link: null,
  description: '',
});

export function buildCustomSection(overrides: Partial<Items.CustomSection> = {}): Items.CustomSection {
  return { id: `custom-${createId()}`, preset: 'certifications', entries: [], ...overrides };
}

export function buildSettings(overrides: Partial<Settings> = {}): Settings {
  return { ...createDefaultSettings(null), ...overrides };
}

export type ResumeOverrides = Partial<Omit<Resume, 'personal'>> & { personal?: Partial<Personal> };

/** Builds a classic resume that has a name and no other content. */
export function buildResume({ personal, customSections = [], ...overrides }: ResumeOverrides = {}): Resume {
  const template = { id: 'classic', defaultAccentColor: '#7B2233', defaultSectionOrder: MOVABLE_SECTION_KEYS };
  const resume = createResume('Fintech CV', template, buildSettings(), creationContext);
  return {
    ...resume,
    personal: { ...resume.personal, fullName: 'Maya Okonedo', ...personal },
    customSections,
    sectionOrder: [...resume.sectionOrder, ...customSections.map(({ id }) => id)],
    ...overrides,
  };
}

/** Builds a resume whose only job has the ID "job" and the role "Analyst". */
export function buildResumeWithBullets(details: string[]): Resume {
  return buildResume({ experience: [buildExperience({ id: 'job', role: 'Analyst', details })] });
}

export function buildCoverLetter(overrides: Partial<CoverLetter> = {}): CoverLetter {
  return {
    id: createId(),
    title: 'Product roles',
    addressee: 'Ms Alvarez',
    company: 'Acme',
    body: 'I would love to join {company}.',
    updatedAt: NOW.toISOString(),
    ...overrides,
  };
}
