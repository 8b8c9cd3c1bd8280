import { z } from 'zod';
import { MAX_LENGTH } from '../limits';
import { normalizeMultiline, normalizeSingleLine } from '../text/normalizeText';

export function createTextSchema(normalizeText: (text: string) => string, maxLength: number): z.ZodString {
  return z.string().overwrite(normalizeText).max(maxLength, `Shorten this to ${maxLength} characters or fewer`);
}

export function createLineSchema(maxLength: number = MAX_LENGTH.singleLine): z.ZodString {
  return createTextSchema(normalizeSingleLine, maxLength);
}

export function createMultilineSchema(maxLength: number): z.ZodString {
  return createTextSchema(normalizeMultiline, maxLength);
}

/** Converts an empty optional field to the `null` that the stored format uses. */
export function convertEmptyToNull(text: string): string | null {
  return text === '' ? null : text;
}

/** The title of a resume or a cover letter. */
export const titleSchema = createLineSchema(MAX_LENGTH.title).min(1, 'Enter a title');

export const nullableLineSchema = createLineSchema().transform(convertEmptyToNull);
