import { z } from 'zod';
import { coverLetterSchema } from '../../domain/coverLetter/coverLetterSchema';
import { resumeSchema } from '../../domain/resume/resumeSchema';
import { SCHEMA_VERSION } from '../../domain/schemaVersion';
import { settingsSchema } from '../../domain/settings';

export const MANIFEST_ENTRY_NAME = 'hireleaf-backup.json';
export const CHECKSUMS_ENTRY_NAME = 'checksums.json';

/** Applies both to the archive and to the sum of its unpacked entries. */
export const MAX_BACKUP_MEGABYTES = 50;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;

export const manifestSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  createdAt: z.iso.datetime(),
  resumes: z.array(resumeSchema),
  coverLetters: z.array(coverLetterSchema),
  settings: settingsSchema,
});

/** The signed CRC-32 of each entry by name. fflate does not verify the checksums of the ZIP format itself. */
export const checksumsSchema = z.record(z.string(), z.int());

export interface Backup {
  manifest: z.infer<typeof manifestSchema>;
  /** Image content by the `photoUri` or `signatureUri` that refers to it. */
  imageByPath: Map<string, Uint8Array>;
}
