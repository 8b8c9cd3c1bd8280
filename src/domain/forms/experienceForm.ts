import { compact } from 'es-toolkit';
import { z } from 'zod';
import { MAX_COUNT, MAX_LENGTH } from '../limits';
import { periodSchema, type Experience, type ListItem, type Period } from '../resume/itemSchemas';
import { normalizeSingleLine } from '../text/normalizeText';
import { removeBulletMarker } from '../text/splitBullets';
import { clearEndIfCurrent, periodOrderCheck } from './periodRules';
import {
  convertEmptyToNull,
  createLineSchema,
  createMultilineSchema,
  createTextSchema,
  nullableLineSchema,
} from './textSchemas';

interface ExperienceFormValues extends Period {
  role: string;
  company: string;
  location: string;
  summary: string;
  details: { text: string }[];
}

export type ExperienceFormSchema = z.ZodType<Omit<Experience, keyof ListItem>, ExperienceFormValues>;

export function normalizeBullet(text: string): string {
  return removeBulletMarker(normalizeSingleLine(text));
}

function createDetailsSchema(maxCount: number): z.ZodType<string[], ExperienceFormValues['details']> {
  return z
    .array(z.object({ text: createTextSchema(normalizeBullet, MAX_LENGTH.detail) }))
    .superRefine((details, context) => {
      const filledIndexes = details.flatMap(({ text }, index) => (text ? [index] : []));
      const message = `Over the limit of ${MAX_COUNT.details} bullets. Merge or delete one`;
      for (const index of filledIndexes.slice(maxCount)) {
        context.addIssue({ code: 'custom', path: [index, 'text'], message });
      }
    })
    .transform((details) => compact(details.map(({ text }) => text)));
}

/** An imported job whose `savedDetailCount` is over the limit can be saved as long as it gains no bullet. */
export function createExperienceFormSchema(savedDetailCount: number): ExperienceFormSchema {
  return z
    .object({
      role: createLineSchema().min(1, 'Enter your role'),
      company: createLineSchema().min(1, 'Enter the company'),
      location: nullableLineSchema,
      ...periodSchema.shape,
      startMonth: periodSchema.shape.startMonth.refine(Boolean, 'Choose a start date'),
      summary: createMultilineSchema(MAX_LENGTH.detail).transform(convertEmptyToNull),
      details: createDetailsSchema(Math.max(MAX_COUNT.details, savedDetailCount)),
    })
    .check(periodOrderCheck)
    .overwrite(clearEndIfCurrent);
}

/** A job without bullets gets one blank bullet to type into. */
export function getExperienceFormValues({ id, isHidden, ...fields }: Experience): ExperienceFormValues {
  return {
    ...fields,
    location: fields.location ?? '',
    summary: fields.summary ?? '',
    details: fields.details.length > 0 ? fields.details.map((text) => ({ text })) : [{ text: '' }],
  };
}
