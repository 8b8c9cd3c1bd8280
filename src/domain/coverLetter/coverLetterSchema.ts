import { z } from 'zod';

export const coverLetterSchema = z.object({
  id: z.string(),
  title: z.string(),
  addressee: z.string(),
  company: z.string(),
  body: z.string(),
  updatedAt: z.iso.datetime(),
});

export type CoverLetter = z.infer<typeof coverLetterSchema>;
