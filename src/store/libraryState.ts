import type { Library } from '../services/storage/library';
import { useCoverLetterStore } from './coverLetterStore';
import { useDraftStore } from './draftStore';
import { useExportCountStore } from './exportCountStore';
import { useResumeStore } from './resumeStore';
import { useSettingsStore } from './settingsStore';
import { useUnreadableDocumentStore } from './unreadableDocumentStore';

const PERSISTED_STORES = [useResumeStore, useCoverLetterStore, useSettingsStore, useExportCountStore, useDraftStore];

export function getLibrary(): Library {
  return {
    ...useResumeStore.getState(),
    ...useCoverLetterStore.getState(),
    ...useExportCountStore.getState(),
    ...useDraftStore.getState(),
    ...useUnreadableDocumentStore.getState(),
    settings: useSettingsStore.getState(),
  };
}

export function setLibrary(library: Library): void {
  useResumeStore.setState({ resumeById: library.resumeById });
  useCoverLetterStore.setState({ coverLetters: library.coverLetters });
  useExportCountStore.setState({ exportCount: library.exportCount });
  useDraftStore.setState({ draftByKey: library.draftByKey });
  useUnreadableDocumentStore.setState({ unreadableDocuments: library.unreadableDocuments });
  useSettingsStore.setState(library.settings, true);
}

/** Calls `listener` after each change to a persisted store. Returns the function that unsubscribes. */
export function subscribeToLibrary(listener: () => void): () => void {
  const unsubscribeFunctions = PERSISTED_STORES.map((store) => store.subscribe(listener));
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
