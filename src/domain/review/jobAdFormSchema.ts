import { z } from 'zod';
import { MAX_LENGTH } from '../limits';

export const jobAdFormSchema = z.object({
  jobDescription: z
    .string()
    .trim()
    .min(1, 'Paste a job ad first')
    .max(MAX_LENGTH.jobDescription, 'This ad is too long. Keep the duties and requirements, and delete the rest.'),
});
