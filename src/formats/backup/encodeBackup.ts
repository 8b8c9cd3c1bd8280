import { buf as computeCrc32 } from 'crc-32';
import { mapValues, sumBy } from 'es-toolkit';
import { strToU8, zipSync } from 'fflate';
import {
  CHECKSUMS_ENTRY_NAME,
  MANIFEST_ENTRY_NAME,
  manifestSchema,
  MAX_BACKUP_BYTES,
  type Backup,
} from './backupSchema';

export class BackupTooLargeError extends Error {
  override name = 'BackupTooLargeError';
}

function assertBackupSize(sizeBytes: number): void {
  if (sizeBytes > MAX_BACKUP_BYTES) {
    throw new BackupTooLargeError(`Backup sizeBytes is ${sizeBytes}; expected at most ${MAX_BACKUP_BYTES}`);
  }
}

/** Returns `backup` as a ZIP archive. Throws rather than return an archive that `decodeBackup` would refuse. */
export function encodeBackup({ manifest, imageByPath }: Backup): Uint8Array {
  const contentByName = {
    [MANIFEST_ENTRY_NAME]: strToU8(JSON.stringify(manifestSchema.parse(manifest))),
    ...Object.fromEntries(imageByPath),
  };
  assertBackupSize(sumBy(Object.values(contentByName), (content) => content.length));

  const checksums = strToU8(JSON.stringify(mapValues(contentByName, (content) => computeCrc32(content))));
  // Images are most of a backup and are compressed already, so deflating would only block the JavaScript thread.
  const archive = zipSync({ ...contentByName, [CHECKSUMS_ENTRY_NAME]: checksums }, { level: 0 });
  assertBackupSize(archive.length);
  return archive;
}
