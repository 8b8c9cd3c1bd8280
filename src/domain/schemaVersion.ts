import { z } from 'zod';

/** Version of the stored format. Every stored document carries it as `schemaVersion`. */
export const SCHEMA_VERSION = 1;

const newerDocumentSchema = z.object({ schemaVersion: z.number().gt(SCHEMA_VERSION) });

export function hasNewerSchemaVersion(json: unknown): boolean {
  return newerDocumentSchema.safeParse(json).success;
}
