import { z } from 'zod';

export const imageKindSchema = z.enum(['photo', 'signature']);

export type ImageKind = z.infer<typeof imageKindSchema>;
