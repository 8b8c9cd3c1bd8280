import { z } from 'zod';
import { SCHEMA_VERSION } from '../../domain/schemaVersion';

const newerDocumentSchema = z.object({ schemaVersion: z.number().gt(SCHEMA_VERSION) });

/** Returns `undefined` when `text` is not valid JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    // Hermes reports excessive nesting as a RangeError.
    if (error instanceof SyntaxError || error instanceof RangeError) return undefined;
    throw error;
  }
}

export function hasNewerSchemaVersion(json: unknown): boolean {
  return newerDocumentSchema.safeParse(json).success;
}
