import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

const EXPORT_DIRECTORY = path.join(__dirname, '../../dist');

const platformMetadataSchema = z.object({ bundle: z.string().endsWith('.hbc') });
const metadataSchema = z.object({
  fileMetadata: z.object({ android: platformMetadataSchema, ios: platformMetadataSchema }),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

export interface ExportedBundle {
  platform: string;
  sizeBytes: number;
  /** The path of each module and asset, relative to the project root. */
  sources: string[];
}

function readExportedJson(relativePath: string): unknown {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, relativePath), 'utf8'));
}

/** Reads the Hermes bundles that `npm run export:native` wrote. */
export function readExportedBundles(): ExportedBundle[] {
  const { fileMetadata } = metadataSchema.parse(readExportedJson('metadata.json'));
  return Object.entries(fileMetadata).map(([platform, { bundle }]) => ({
    platform,
    sizeBytes: statSync(path.join(EXPORT_DIRECTORY, bundle)).size,
    sources: sourceMapSchema.parse(readExportedJson(`${bundle}.map`)).sources,
  }));
}
