import { z } from 'zod';
import { hexColorSchema } from '../accentColors';
import { SCHEMA_VERSION } from '../schemaVersion';
import {
  achievementSchema,
  customSectionSchema,
  educationSchema,
  experienceSchema,
  hobbySchema,
  languageSchema,
  projectSchema,
  skillSchema,
} from './itemSchemas';
import { movableSectionIdSchema, sectionIdSchema } from './sectionIds';

const personalSchema = z.object({
  fullName: z.string(),
  email: z.string(),
  phone: z.string(),
  address: z.string(),
  city: z.string(),
  /** Calendar date, `YYYY-MM-DD`. */
  dateOfBirth: z.string().nullable(),
  nationality: z.string().nullable(),
  website: z.string().nullable(),
  /** Profile URLs in addition to `website`. */
  links: z.array(z.string()),
  headline: z.string(),
  objective: z.string(),
  /** Path relative to the app's document directory. */
  photoUri: z.string().nullable(),
  /** Path relative to the app's document directory. */
  signatureUri: z.string().nullable(),
  declaration: z.string(),
  declarationPlace: z.string().nullable(),
  /** Calendar date, `YYYY-MM-DD`. */
  declarationDate: z.string().nullable(),
});

const resumeStyleSchema = z.object({
  textSize: z.enum(['small', 'medium', 'large']),
  spacing: z.enum(['tight', 'normal', 'airy']),
  fitToOnePage: z.boolean(),
});

/** The stored resume document. It checks structure only, so a changed limit never makes a resume unreadable. */
export const resumeSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  id: z.string(),
  title: z.string(),
  templateId: z.string(),
  accentColor: hexColorSchema,
  /** When false, `accentColor` follows the default accent of the selected template. */
  hasCustomAccentColor: z.boolean(),
  style: resumeStyleSchema,
  documentLanguage: z.enum(['en', 'de', 'fr', 'es', 'pt']),
  sectionOrder: z.array(movableSectionIdSchema),
  hiddenSections: z.array(sectionIdSchema),
  /** Printed headings that the user renamed. Other sections print the default of `documentLanguage`. */
  headingBySectionId: z.record(z.string(), z.string()),
  personal: personalSchema,
  experience: z.array(experienceSchema),
  education: z.array(educationSchema),
  projects: z.array(projectSchema),
  skills: z.array(skillSchema),
  achievements: z.array(achievementSchema),
  languages: z.array(languageSchema),
  hobbies: z.array(hobbySchema),
  customSections: z.array(customSectionSchema),
  /** The job ad that Review compares with this resume. It is never printed. */
  jobDescription: z.string(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

export type Resume = z.infer<typeof resumeSchema>;
export type Personal = Resume['personal'];
export type ResumeStyle = Resume['style'];
export type DocumentLanguage = Resume['documentLanguage'];
