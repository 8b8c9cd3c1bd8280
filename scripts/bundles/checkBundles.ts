import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { findBundleProblems } from './findBundleProblems';

const EXPORT_DIRECTORY = path.join(__dirname, '../../dist');

const platformMetadataSchema = z.object({ bundle: z.string().endsWith('.hbc') });
const metadataSchema = z.object({
  fileMetadata: z.object({ android: platformMetadataSchema, ios: platformMetadataSchema }),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readExportedJson(relativePath: string): unknown {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, relativePath), 'utf8'));
}

/** Checks the Hermes bundles that `npm run export:native` wrote. */
function checkBundles(): void {
  const { fileMetadata } = metadataSchema.parse(readExportedJson('metadata.json'));
  for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
    const sizeBytes = statSync(path.join(EXPORT_DIRECTORY, bundle)).size;
    const { sources } = sourceMapSchema.parse(readExportedJson(`${bundle}.map`));
    console.log(`${platform} bundle: ${sizeBytes} bytes from ${sources.length} files`);
    for (const problem of findBundleProblems(sizeBytes, sources)) {
      console.error(`  ${problem}`);
      process.exitCode = 1;
    }
  }
}

checkBundles();
