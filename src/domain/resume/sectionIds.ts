import { z } from 'zod';

/** Sections that form the page header and cannot be reordered. */
export const PINNED_SECTION_KEYS = ['personal', 'headline', 'photo'] as const;

/** Sections stored as an array of items under the same key of the resume. */
const LIST_SECTION_KEYS = [
  'experience',
  'education',
  'projects',
  'skills',
  'achievements',
  'languages',
  'hobbies',
] as const;

export const MOVABLE_SECTION_KEYS = ['objective', ...LIST_SECTION_KEYS, 'declaration', 'signature'] as const;

/** The 13 sections that every resume has. */
const SECTION_KEYS = [...PINNED_SECTION_KEYS, ...MOVABLE_SECTION_KEYS] as const;

export const customSectionIdSchema = z.templateLiteral(['custom-', z.string()]);
export const movableSectionIdSchema = z.union([z.enum(MOVABLE_SECTION_KEYS), customSectionIdSchema]);
export const sectionIdSchema = z.union([z.enum(SECTION_KEYS), customSectionIdSchema]);

export type SectionKey = (typeof SECTION_KEYS)[number];
export type ListSectionKey = (typeof LIST_SECTION_KEYS)[number];
export type MovableSectionKey = (typeof MOVABLE_SECTION_KEYS)[number];
export type CustomSectionId = z.infer<typeof customSectionIdSchema>;
export type MovableSectionId = z.infer<typeof movableSectionIdSchema>;
export type SectionId = z.infer<typeof sectionIdSchema>;

export function isCustomSectionId(sectionId: string): sectionId is CustomSectionId {
  return sectionId.startsWith('custom-');
}
