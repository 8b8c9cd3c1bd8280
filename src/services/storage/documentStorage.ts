import type { Services } from '../Services';
import type { UnreadableDocument } from './library';
import { parseDocument } from './parseDocument';
import { getRecoveryPath, readRecoveryCopy } from './recoveryCopies';
import { UNREADABLE_KEY_PREFIX } from './storageKeys';

export type StorageServices = Pick<Services, 'keyValueStore' | 'documentFiles'>;

/** Stores `content` under `key`, then in its recovery copy. */
export async function writeDocument(services: StorageServices, key: string, content: string): Promise<void> {
  await services.keyValueStore.setItem(key, content);
  await services.documentFiles.writeFile(getRecoveryPath(key), content);
}

export async function removeDocument(services: StorageServices, key: string): Promise<void> {
  // The recovery copy goes first, because launch restores a copy whose key is missing.
  await services.documentFiles.deletePath(getRecoveryPath(key));
  await services.keyValueStore.removeItem(key);
}

/** Restores a missing `key` from its recovery copy, or rewrites a copy that is missing, stale or truncated. */
export async function repairDocument({ keyValueStore, documentFiles }: StorageServices, key: string): Promise<void> {
  const content = await keyValueStore.getItem(key);
  const recoveryContent = await readRecoveryCopy(documentFiles, key);
  const sourceContent = content ?? recoveryContent;
  if (content === recoveryContent || sourceContent === null || !parseDocument(key, sourceContent)) return;
  if (content === null) await keyValueStore.setItem(key, sourceContent);
  else await documentFiles.writeFile(getRecoveryPath(key), sourceContent);
}

/** Copies `document` to a new key, so that its own key can be written, and returns the copy. */
export async function copyUnreadableDocument(
  services: StorageServices,
  document: UnreadableDocument,
): Promise<UnreadableDocument> {
  const key = `${UNREADABLE_KEY_PREFIX}${document.key}:${Date.now()}`;
  const content = document.content ?? (await services.keyValueStore.getItem(document.key)) ?? '';
  await writeDocument(services, key, content);
  return { ...document, key, content, isRecovered: false };
}
