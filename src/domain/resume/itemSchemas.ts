import { z } from 'zod';
import { customSectionIdSchema } from './sectionIds';

const listItemSchema = z.object({
  id: z.string(),
  /** A hidden item stays in the resume and is left out of every printed format. */
  isHidden: z.boolean(),
});

/** Month values are `YYYY-MM` or `YYYY`. An import can also leave free text, which prints unchanged. */
export const periodSchema = z.object({
  startMonth: z.string().nullable(),
  endMonth: z.string().nullable(),
  current: z.boolean(),
});

export const educationSchema = listItemSchema.extend({
  degree: z.string(),
  institution: z.string(),
  ...periodSchema.shape,
  grade: z.string().nullable(),
});

export const experienceSchema = listItemSchema.extend({
  role: z.string(),
  company: z.string(),
  location: z.string().nullable(),
  ...periodSchema.shape,
  summary: z.string().nullable(),
  details: z.array(z.string()),
});

export const projectSchema = listItemSchema.extend({
  name: z.string(),
  role: z.string().nullable(),
  description: z.string(),
  tech: z.string().nullable(),
  link: z.string().nullable(),
});

export const MAX_SKILL_LEVEL = 5;

export const skillSchema = listItemSchema.extend({
  name: z.string(),
  /** 0 prints the name without a level. */
  level: z.int().min(0).max(MAX_SKILL_LEVEL),
  group: z.string().nullable(),
});

export const achievementSchema = listItemSchema.extend({
  text: z.string(),
  year: z.string().nullable(),
});

export const hobbySchema = listItemSchema.extend({
  text: z.string(),
});

export const languageSchema = listItemSchema.extend({
  name: z.string(),
  /** `null` only for an imported language whose file stated no recognizable proficiency. */
  proficiency: z.enum(['basic', 'conversational', 'fluent', 'native']).nullable(),
});

const customEntrySchema = listItemSchema.extend({
  title: z.string(),
  subtitle: z.string().nullable(),
  ...periodSchema.shape,
  link: z.string().nullable(),
  description: z.string(),
});

export const customSectionSchema = z.object({
  id: customSectionIdSchema,
  preset: z.enum(['certifications', 'volunteering', 'publications', 'references', 'custom']),
  entries: z.array(customEntrySchema),
});

export type ListItem = z.infer<typeof listItemSchema>;
export type Period = z.infer<typeof periodSchema>;
export type Education = z.infer<typeof educationSchema>;
export type Experience = z.infer<typeof experienceSchema>;
export type Project = z.infer<typeof projectSchema>;
export type Skill = z.infer<typeof skillSchema>;
export type Achievement = z.infer<typeof achievementSchema>;
export type Hobby = z.infer<typeof hobbySchema>;
export type Language = z.infer<typeof languageSchema>;
export type Proficiency = NonNullable<Language['proficiency']>;
export type CustomEntry = z.infer<typeof customEntrySchema>;
export type CustomSection = z.infer<typeof customSectionSchema>;
export type CustomSectionPreset = CustomSection['preset'];
