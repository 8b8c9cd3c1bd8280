import type { CustomSection, CustomSectionPreset, Proficiency } from '../../domain/resume/itemSchemas';

/** The keys that hold the dates of one kind of item. */
export interface PeriodKeys {
  start: string;
  end: string;
  /** Whether a start date without an end date means that the item is current. */
  isOpenEnded: boolean;
}

/** The keys that hold the fields of a custom entry. */
interface EntryKeys extends PeriodKeys {
  title: string;
  subtitle: string;
  description: string;
}

/** A custom section with the key that identifies it in a file, where IDs are not written. */
export interface KeyedSection {
  key: string;
  section: CustomSection;
}

export const PERIOD_KEYS: PeriodKeys = { start: 'startDate', end: 'endDate', isOpenEnded: true };

export const ENTRY_KEYS_BY_PRESET: Record<CustomSectionPreset, EntryKeys> = {
  certifications: {
    title: 'name',
    subtitle: 'issuer',
    description: 'summary',
    start: 'date',
    end: 'expiryDate',
    isOpenEnded: false,
  },
  volunteering: { title: 'position', subtitle: 'organization', description: 'summary', ...PERIOD_KEYS },
  publications: {
    title: 'name',
    subtitle: 'publisher',
    description: 'summary',
    start: 'releaseDate',
    end: 'endDate',
    isOpenEnded: false,
  },
  references: {
    title: 'name',
    subtitle: 'relationship',
    description: 'reference',
    start: 'date',
    end: 'endDate',
    isOpenEnded: false,
  },
  custom: { title: 'title', subtitle: 'subtitle', description: 'description', ...PERIOD_KEYS },
};

/** The presets that JSON Resume has a top-level array for. */
export const STANDARD_SECTIONS = [
  { preset: 'certifications', key: 'certificates', label: 'Certifications' },
  { preset: 'volunteering', key: 'volunteer', label: 'Volunteering' },
  { preset: 'publications', key: 'publications', label: 'Publications' },
  { preset: 'references', key: 'references', label: 'References' },
] as const;

/** The words for each skill level, indexed by level. An export writes the first. */
export const WORDS_BY_SKILL_LEVEL: string[][] = [
  [],
  ['Beginner', 'Novice', '1'],
  ['Basic', 'Elementary', 'Familiar', '2'],
  ['Intermediate', 'Competent', '3'],
  ['Advanced', 'Proficient', '4'],
  ['Expert', 'Master', '5'],
];

/** The words for each proficiency. An export writes the first. */
export const WORDS_BY_PROFICIENCY: Record<Proficiency, string[]> = {
  basic: ['Basic', 'Beginner', 'Elementary', 'Elementary proficiency'],
  conversational: ['Conversational', 'Intermediate', 'Limited working proficiency'],
  fluent: ['Fluent', 'Full professional proficiency'],
  native: ['Native speaker', 'Native', 'Mother tongue', 'Native or bilingual proficiency'],
};
