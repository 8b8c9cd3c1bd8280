import { z } from 'zod';

export const imageKindSchema = z.enum(['photo', 'signature']);

export type ImageKind = z.infer<typeof imageKindSchema>;

/** True for each image that a resume refers to although its file does not exist. */
export type MissingImages = Record<ImageKind, boolean>;
