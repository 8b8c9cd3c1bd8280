import { z } from 'zod';
import { resumeSchema } from '../../domain/resume/resumeSchema';

/** `meta.hireleaf`: the settings of a resume that JSON Resume has no keys for. */
export const presentationSchema = resumeSchema
  .pick({ title: true, templateId: true, accentColor: true, hasCustomAccentColor: true, style: true })
  .extend({
    /** The movable sections in order. A built-in section's `key` is its ID; a custom section's is its key in the file. */
    sections: z.array(z.object({ key: z.string(), heading: z.string().optional() })),
  });

export type Presentation = z.infer<typeof presentationSchema>;
