import { buf as computeCrc32 } from 'crc-32';
import { sum } from 'es-toolkit';
import { strFromU8 } from 'fflate';
import { hasNewerSchemaVersion } from '../../domain/schemaVersion';
import { ImportError } from '../ImportError';
import {
  CHECKSUMS_ENTRY_NAME,
  checksumsSchema,
  MANIFEST_ENTRY_NAME,
  manifestSchema,
  MAX_BACKUP_BYTES,
  MAX_BACKUP_MEGABYTES,
  type Backup,
} from './backupSchema';
import { extractZipEntries, listZipEntries } from './zipArchive';

type ContentByName = Map<string, Uint8Array>;

function getEntry(contentByName: ContentByName, name: string): Uint8Array {
  const content = contentByName.get(name);
  if (!content) throw new Error(`Backup entry "${name}" is missing`);
  return content;
}

function parseJsonEntry(contentByName: ContentByName, name: string): unknown {
  return JSON.parse(strFromU8(getEntry(contentByName, name)));
}

function extractEntries(archive: Uint8Array): ContentByName {
  const sizeByName = listZipEntries(archive);
  if (!sizeByName.has(MANIFEST_ENTRY_NAME)) throw new ImportError('This file is not a Hireleaf backup.');
  if (sum([...sizeByName.values()]) > MAX_BACKUP_BYTES) {
    throw new ImportError(`This backup unpacks to over ${MAX_BACKUP_MEGABYTES} MB, which is too large to import.`);
  }
  return extractZipEntries(archive, sizeByName);
}

/** Returns the entries that the checksum list names. Throws when one is missing or its checksum differs. */
function verifyEntries(contentByName: ContentByName): ContentByName {
  const checksumByName = checksumsSchema.parse(parseJsonEntry(contentByName, CHECKSUMS_ENTRY_NAME));
  const verifiedContentByName: ContentByName = new Map();
  for (const [name, expectedChecksum] of Object.entries(checksumByName)) {
    const content = getEntry(contentByName, name);
    const checksum = computeCrc32(content);
    if (checksum !== expectedChecksum) {
      throw new Error(`CRC-32 of "${name}" is ${checksum}; expected ${expectedChecksum}`);
    }
    verifiedContentByName.set(name, content);
  }
  return verifiedContentByName;
}

/** Reads a backup archive. Throws `ImportError`, naming the cause, unless all of it is valid. */
export function decodeBackup(archive: Uint8Array): Backup {
  try {
    const contentByName = verifyEntries(extractEntries(archive));
    const manifestJson = parseJsonEntry(contentByName, MANIFEST_ENTRY_NAME);
    if (hasNewerSchemaVersion(manifestJson)) {
      throw new ImportError('This backup is from a newer version of Hireleaf. Update the app to import it.');
    }
    contentByName.delete(MANIFEST_ENTRY_NAME);
    return { manifest: manifestSchema.parse(manifestJson), imageByPath: contentByName };
  } catch (error) {
    if (error instanceof ImportError) throw error;
    throw new ImportError('This backup is damaged or incomplete. Nothing was imported.', { cause: error });
  }
}
