import { union } from 'es-toolkit';
import type { Settings } from '../../domain/settings';
import type { StorageServices } from './documentStorage';
import { createEmptyLibrary, type Library, type UnreadableDocument } from './library';
import { getUnreadableReason, parseDocument } from './parseDocument';
import { listRecoveryKeys, readRecoveryCopy } from './recoveryCopies';
import { getDocumentType } from './storageKeys';

/** Both fields are absent when there is no such document. */
interface LoadedDocument {
  libraryPart?: Partial<Library>;
  unreadableDocument?: UnreadableDocument;
}

async function readDocument(key: string, contentPromise: Promise<string | null>): Promise<LoadedDocument> {
  let content: string | null;
  try {
    content = await contentPromise;
  } catch {
    return { unreadableDocument: { key, reason: 'readFailed', content: null, isRecovered: false } };
  }
  if (content === null) return {};
  const libraryPart = parseDocument(key, content);
  if (libraryPart) return { libraryPart };
  return { unreadableDocument: { key, reason: getUnreadableReason(content), content, isRecovered: false } };
}

/** Reads `key`, and falls back on its recovery copy when the value is missing, damaged or cannot be read. */
async function loadDocument({ keyValueStore, documentFiles }: StorageServices, key: string): Promise<LoadedDocument> {
  const primary = await readDocument(key, keyValueStore.getItem(key));
  const { libraryPart, unreadableDocument } = primary;
  if (libraryPart || unreadableDocument?.reason === 'newerVersion') return primary;

  const recovery = await readDocument(key, readRecoveryCopy(documentFiles, key));
  if (!unreadableDocument) return recovery;
  if (!recovery.libraryPart) return primary;
  if (unreadableDocument.reason === 'readFailed') return recovery;
  return { ...recovery, unreadableDocument: { ...unreadableDocument, isRecovered: true } };
}

/** Lists the keys that have a stored value, a recovery copy, or both. */
export async function listDocumentKeys(services: StorageServices): Promise<string[]> {
  const [storedKeys, recoveryKeys] = await Promise.all([
    services.keyValueStore.getAllKeys(),
    listRecoveryKeys(services.documentFiles),
  ]);
  return union(storedKeys, recoveryKeys).filter((key) => getDocumentType(key) !== undefined);
}

/** Reads every document and writes nothing. Rejects when the keys cannot be listed or every read fails. */
export async function loadLibrary(services: StorageServices, defaultSettings: Settings): Promise<Library> {
  const keys = await listDocumentKeys(services);
  const documents = await Promise.all(keys.map((key) => loadDocument(services, key)));
  if (keys.length > 0 && documents.every(({ unreadableDocument }) => unreadableDocument?.reason === 'readFailed')) {
    throw new Error(`getItem failed for all ${keys.length} keys`);
  }

  const library = createEmptyLibrary(defaultSettings);
  for (const { libraryPart = {}, unreadableDocument } of documents) {
    const { resumeById, draftByKey, ...otherFields } = libraryPart;
    Object.assign(library.resumeById, resumeById);
    Object.assign(library.draftByKey, draftByKey);
    Object.assign(library, otherFields);
    if (unreadableDocument) library.unreadableDocuments.push(unreadableDocument);
  }
  return library;
}
