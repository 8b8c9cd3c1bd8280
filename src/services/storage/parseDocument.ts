import { z } from 'zod';
import { coverLetterSchema } from '../../domain/coverLetter/coverLetterSchema';
import { resumeSchema } from '../../domain/resume/resumeSchema';
import { hasNewerSchemaVersion, SCHEMA_VERSION } from '../../domain/schemaVersion';
import { settingsSchema } from '../../domain/settings';
import { removeUnsafeImagePaths } from './imagePaths';
import type { Library } from './library';
import { DRAFT_KEY_PREFIX, RESUME_KEY_PREFIX } from './storageKeys';

const versionedSchema = z.object({ schemaVersion: z.literal(SCHEMA_VERSION) });
const exportCountDocumentSchema = versionedSchema.extend({ exportCount: z.int().min(0) });
const draftDocumentSchema = versionedSchema.extend({ values: z.record(z.string(), z.unknown()) });
const coverLettersDocumentSchema = versionedSchema.extend({ coverLetters: z.array(coverLetterSchema) });

/** Returns `undefined` when `text` is not valid JSON. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    // Hermes reports excessive nesting as a RangeError.
    if (error instanceof SyntaxError || error instanceof RangeError) return undefined;
    throw error;
  }
}

/** Returns the part of the library that `content` holds, or `undefined` when it is not valid under `key`. */
export function parseDocument(key: string, content: string): Partial<Library> | undefined {
  const json = parseJson(content);
  if (key.startsWith(RESUME_KEY_PREFIX)) {
    const resume = resumeSchema.safeParse(json).data;
    if (!resume || key !== RESUME_KEY_PREFIX + resume.id) return undefined;
    return { resumeById: { [resume.id]: removeUnsafeImagePaths(resume) } };
  }
  if (key.startsWith(DRAFT_KEY_PREFIX)) {
    const draft = draftDocumentSchema.safeParse(json).data;
    return draft && { draftByKey: { [key.slice(DRAFT_KEY_PREFIX.length)]: draft.values } };
  }
  if (key === 'coverLetters') {
    const document = coverLettersDocumentSchema.safeParse(json).data;
    return document && { coverLetters: document.coverLetters };
  }
  if (key === 'exportCount') {
    const document = exportCountDocumentSchema.safeParse(json).data;
    return document && { exportCount: document.exportCount };
  }
  if (key === 'settings') {
    const settings = settingsSchema.safeParse(json).data;
    return settings && { settings };
  }
  return undefined;
}

export function getUnreadableReason(content: string): 'damaged' | 'newerVersion' {
  return hasNewerSchemaVersion(parseJson(content)) ? 'newerVersion' : 'damaged';
}
