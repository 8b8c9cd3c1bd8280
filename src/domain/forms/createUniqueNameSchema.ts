import type { z } from 'zod';
import { isSameName } from '../text/isSameName';
import { createLineSchema } from './textSchemas';

/** The name of a skill, hobby or language, which must differ from `otherNames` in more than letter case. */
export function createUniqueNameSchema(otherNames: readonly string[]): z.ZodString {
  return createLineSchema()
    .min(1, 'Enter a name')
    .refine((name) => !otherNames.some((otherName) => isSameName(name, otherName)), 'Already in your list');
}
