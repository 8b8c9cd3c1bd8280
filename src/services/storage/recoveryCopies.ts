import type { FileStore } from '../interfaces/storage';

export const RECOVERY_DIRECTORY = 'recovery';

const FILE_EXTENSION = '.json';

/** Escapes each character of `key` that is unsafe in a file name as `_` and four hexadecimal digits. */
export function getRecoveryPath(key: string): string {
  const baseName = key.replace(/[^A-Za-z0-9-]/g, (character) => {
    return `_${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
  });
  return `${RECOVERY_DIRECTORY}/${baseName}${FILE_EXTENSION}`;
}

function parseRecoveryFileName(fileName: string): string {
  return fileName
    .slice(0, -FILE_EXTENSION.length)
    .replace(/_([0-9a-f]{4})/g, (_escape, hexDigits: string) => String.fromCharCode(parseInt(hexDigits, 16)));
}

export async function listRecoveryKeys(documentFiles: FileStore): Promise<string[]> {
  const fileNames = await documentFiles.listDirectory(RECOVERY_DIRECTORY);
  return fileNames.filter((fileName) => fileName.endsWith(FILE_EXTENSION)).map(parseRecoveryFileName);
}

export async function readRecoveryCopy(documentFiles: FileStore, key: string): Promise<string | null> {
  const path = getRecoveryPath(key);
  return (await documentFiles.hasFile(path)) ? documentFiles.readText(path) : null;
}
