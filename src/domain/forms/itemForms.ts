import { z } from 'zod';
import { MAX_LENGTH } from '../limits';
import { languageSchema, periodSchema, type Achievement, type Language } from '../resume/itemSchemas';
import { optionalWebAddressSchema } from './contactSchemas';
import { createUniqueNameSchema } from './createUniqueNameSchema';
import { clearEndIfCurrent, periodOrderCheck } from './periodRules';
import { convertEmptyToNull, createLineSchema, createMultilineSchema, nullableLineSchema } from './textSchemas';

const OPTIONAL_YEAR_PATTERN = /^(?:(?:19|20)\d\d)?$/;

const descriptionSchema = createMultilineSchema(MAX_LENGTH.description);
const linkSchema = optionalWebAddressSchema.transform(convertEmptyToNull);

export const educationFormSchema = z
  .object({
    degree: createLineSchema().min(1, 'Enter the degree or course'),
    institution: createLineSchema().min(1, 'Enter the school'),
    grade: nullableLineSchema,
    ...periodSchema.shape,
  })
  .check(periodOrderCheck)
  .overwrite(clearEndIfCurrent);

export const projectFormSchema = z.object({
  name: createLineSchema().min(1, 'Enter the project name'),
  role: nullableLineSchema,
  tech: nullableLineSchema,
  description: descriptionSchema,
  link: linkSchema,
});

export const customEntryFormSchema = z
  .object({
    title: createLineSchema().min(1, 'Fill in this field'),
    subtitle: nullableLineSchema,
    ...periodSchema.shape,
    description: descriptionSchema,
    link: linkSchema,
  })
  .check(periodOrderCheck)
  .overwrite(clearEndIfCurrent);

type AchievementFormSchema = z.ZodType<Pick<Achievement, 'text' | 'year'>, { text: string; year: string }>;

/** `savedYear` is accepted even when an import left free text in it. */
export function createAchievementFormSchema(savedYear: string | null): AchievementFormSchema {
  return z.object({
    text: createLineSchema(MAX_LENGTH.detail).min(1, 'Describe the achievement'),
    year: createLineSchema()
      .refine((year) => year === savedYear || OPTIONAL_YEAR_PATTERN.test(year), 'Enter a year like 2024')
      .transform(convertEmptyToNull),
  });
}

type LanguageFields = Pick<Language, 'name' | 'proficiency'>;
export type LanguageFormSchema = z.ZodType<LanguageFields, LanguageFields>;

export function createLanguageFormSchema(otherNames: readonly string[]): LanguageFormSchema {
  return z.object({ name: createUniqueNameSchema(otherNames), proficiency: languageSchema.shape.proficiency });
}
