import { difference, limitAsync, partition } from 'es-toolkit';
import { deleteImages } from '../images/imageFiles';
import { diffLibraries, type DroppedImage } from './diffLibraries';
import {
  copyUnreadableDocument,
  removeDocument,
  repairDocument,
  writeDocument,
  type StorageServices,
} from './documentStorage';
import { IMAGES_DIRECTORY, listImagePaths } from './imagePaths';
import type { Library, UnreadableDocument } from './library';
import { listDocumentKeys } from './loadLibrary';
import { RECOVERY_DIRECTORY } from './recoveryCopies';
import { DRAFT_KEY_PREFIX } from './storageKeys';

/** Access to the library in memory. */
interface LibraryState {
  getLibrary: () => Library;
  setLibrary: (library: Library) => void;
}

type PendingWrite = [key: string, document: object | null];

/** Brings storage up to date with the library in memory. Its operations run one at a time, in call order. */
export class LibraryWriter {
  private readonly runExclusively = limitAsync((operation: () => Promise<void>) => operation(), 1);
  private readonly pendingDocumentByKey = new Map<string, object | null>();
  private droppedImages: DroppedImage[] = [];
  private queuedLibrary: Library;

  constructor(
    private readonly services: StorageServices,
    private readonly state: LibraryState,
  ) {
    this.queuedLibrary = state.getLibrary();
  }

  hasPendingWrites(): boolean {
    return this.pendingDocumentByKey.size > 0;
  }

  /** Queues a write for each document that changed since the previous call. */
  queueChanges(): void {
    const library = this.state.getLibrary();
    const { documentByKey, droppedImages } = diffLibraries(this.queuedLibrary, library);
    this.queuedLibrary = library;
    documentByKey.forEach((document, key) => this.pendingDocumentByKey.set(key, document));
    this.droppedImages.push(...droppedImages);
  }

  discardPendingWrites(): void {
    this.pendingDocumentByKey.clear();
    this.droppedImages = [];
  }

  /** Performs the queued writes. Rejects when one fails; that write stays queued. */
  flushWrites(): Promise<void> {
    return this.runExclusively(async () => {
      // A draft is removed only after the document that its form was saved into has been stored.
      const [draftRemovals, otherWrites] = partition(
        [...this.pendingDocumentByKey],
        ([key, document]) => key.startsWith(DRAFT_KEY_PREFIX) && document === null,
      );
      try {
        await this.performWrites(otherWrites);
        await this.performWrites(draftRemovals);
      } finally {
        await this.deleteDroppedImages();
      }
    });
  }

  /** Makes each readable document and its recovery copy equal again. */
  async repairDocuments(signal: AbortSignal): Promise<void> {
    const errors: unknown[] = [];
    // Each key is its own operation, so that a write of the user waits for one repair at most.
    for (const key of await listDocumentKeys(this.services)) {
      if (signal.aborted) break;
      await this.runExclusively(() => repairDocument(this.services, key)).catch((error) => errors.push(error));
    }
    if (errors.length > 0) throw errors[0];
  }

  deleteUnreadableDocument(key: string): Promise<void> {
    return this.runExclusively(async () => {
      const document = this.findUnreadableDocument(key);
      if (!document) return;
      await (document.isRecovered ? this.services.keyValueStore.removeItem(key) : removeDocument(this.services, key));
      this.replaceUnreadableDocument(document, []);
    });
  }

  /** Deletes every key, recovery copy and image, then replaces the library in memory with `emptyLibrary`. */
  deleteLibrary(emptyLibrary: Library): Promise<void> {
    const { keyValueStore, documentFiles } = this.services;
    return this.runExclusively(async () => {
      await documentFiles.deletePath(RECOVERY_DIRECTORY);
      for (const key of await keyValueStore.getAllKeys()) await keyValueStore.removeItem(key);
      this.state.setLibrary(emptyLibrary);
      this.queuedLibrary = emptyLibrary;
      this.discardPendingWrites();
      await documentFiles.deletePath(IMAGES_DIRECTORY);
    });
  }

  private async performWrites(writes: PendingWrite[]): Promise<void> {
    const results = await Promise.allSettled(writes.map((write) => this.performWrite(write)));
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
  }

  private async performWrite([key, document]: PendingWrite): Promise<void> {
    const unreadableDocument = this.findUnreadableDocument(key);
    if (unreadableDocument) {
      const copy = await copyUnreadableDocument(this.services, unreadableDocument);
      this.replaceUnreadableDocument(unreadableDocument, [copy]);
    }
    await (document ? writeDocument(this.services, key, JSON.stringify(document)) : removeDocument(this.services, key));
    if (this.pendingDocumentByKey.get(key) === document) this.pendingDocumentByKey.delete(key);
  }

  /** Deletes each dropped image that neither the library nor a stored document still refers to. */
  private async deleteDroppedImages(): Promise<void> {
    const usedPaths = Object.values(this.queuedLibrary.resumeById).flatMap(listImagePaths);
    const [retainedImages, releasedImages] = partition(this.droppedImages, ({ key }) =>
      this.pendingDocumentByKey.has(key),
    );
    const getPath = ({ path }: DroppedImage): string => path;
    await deleteImages(
      this.services,
      difference(releasedImages.map(getPath), [...usedPaths, ...retainedImages.map(getPath)]),
    );
    this.droppedImages = difference(this.droppedImages, releasedImages);
  }

  private findUnreadableDocument(key: string): UnreadableDocument | undefined {
    return this.state.getLibrary().unreadableDocuments.find((document) => document.key === key);
  }

  private replaceUnreadableDocument(document: UnreadableDocument, replacements: UnreadableDocument[]): void {
    const library = this.state.getLibrary();
    const otherDocuments = library.unreadableDocuments.filter((otherDocument) => otherDocument !== document);
    this.state.setLibrary({ ...library, unreadableDocuments: [...otherDocuments, ...replacements] });
  }
}
