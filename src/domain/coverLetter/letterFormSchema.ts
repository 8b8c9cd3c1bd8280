import { z } from 'zod';
import { createLineSchema, createMultilineSchema, titleSchema } from '../forms/textSchemas';
import { MAX_LENGTH } from '../limits';

export const letterFormSchema = z.object({
  title: titleSchema,
  addressee: createLineSchema(),
  company: createLineSchema(),
  body: createMultilineSchema(MAX_LENGTH.letterBody).min(1, 'Write your letter, or pick a starter'),
});

export type LetterFormValues = z.infer<typeof letterFormSchema>;
