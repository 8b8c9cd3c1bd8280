import { create } from 'zustand';
import type { UnreadableDocument } from '../services/storage/library';

interface UnreadableDocumentState {
  unreadableDocuments: UnreadableDocument[];
}

export const useUnreadableDocumentStore = create<UnreadableDocumentState>(() => ({ unreadableDocuments: [] }));
