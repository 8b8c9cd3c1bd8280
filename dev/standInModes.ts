import { delay } from 'es-toolkit';
import { z } from 'zod';
import { StorageFullError } from '../src/services/StorageFullError';

export const SLOW_MODE_DELAY_MS = 3000;

const operationModeSchema = z.enum(['working', 'slow', 'failing']).default('working');
const writeModeSchema = z.enum(['working', 'slow', 'failing', 'full']).default('working');
const permissionModeSchema = z.enum(['granted', 'denied']).default('granted');

export const standInModesSchema = z.object({
  /** Applies to `setItem` and `removeItem`. */
  keyValueStore: writeModeSchema,
  /** Applies to writes in the document and cache directories. */
  fileStore: writeModeSchema,
  cameraPermission: permissionModeSchema,
  galleryPermission: permissionModeSchema,
  imageProcessor: writeModeSchema,
  layoutEngine: operationModeSchema,
  pdfPrinter: writeModeSchema,
  shareSheet: operationModeSchema,
  saveDialog: z.enum(['working', 'slow', 'failing', 'full', 'cancelled']).default('working'),
  mailComposer: z.enum(['working', 'slow', 'failing', 'noMailApp']).default('working'),
  ads: z.enum(['ready', 'slow', 'unreachable', 'refusing']).default('ready'),
});

/** One mutable object that every stand-in reads on each call, so a change applies immediately. */
export type StandInModes = z.infer<typeof standInModesSchema>;

export function createStandInModes(overrides: Partial<StandInModes> = {}): StandInModes {
  return standInModesSchema.parse(overrides);
}

/** Resolves immediately, resolves after a delay, or rejects, according to `mode`. */
export async function simulateMode(mode: z.infer<typeof writeModeSchema>, operationName: string): Promise<void> {
  if (mode === 'slow') await delay(SLOW_MODE_DELAY_MS);
  if (mode === 'full') throw new StorageFullError();
  if (mode === 'failing') throw new Error(`${operationName} failed: the stand-in's mode is "failing"`);
}
