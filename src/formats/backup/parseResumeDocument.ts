import { z } from 'zod';
import { resumeSchema, type Resume } from '../../domain/resume/resumeSchema';
import { hasNewerSchemaVersion } from '../../domain/schemaVersion';
import { ImportError } from '../ImportError';

const storedDocumentSchema = z.object({ schemaVersion: z.number(), basics: z.undefined().optional() });

/** Whether `json` is one of the app's stored documents, as opposed to JSON Resume. */
export function isStoredDocument(json: unknown): boolean {
  return storedDocumentSchema.safeParse(json).success;
}

/** Throws `ImportError`, naming the cause, unless `json` is a valid stored resume document. */
export function parseResumeDocument(json: unknown): Resume {
  if (hasNewerSchemaVersion(json)) {
    throw new ImportError('This file is from a newer version of Hireleaf. Update the app to import it.');
  }
  const { data: resume, error } = resumeSchema.safeParse(json);
  if (resume) return resume;
  const fieldPath = error.issues[0]?.path.join('.');
  throw new ImportError(`This file is not a complete Hireleaf resume: “${fieldPath}” is missing or invalid.`, {
    cause: error,
  });
}
