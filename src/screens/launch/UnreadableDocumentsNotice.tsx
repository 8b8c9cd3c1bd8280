import type { ReactNode } from 'react';
import { useUnreadableDocumentStore } from '../../store/unreadableDocumentStore';
import { UnreadableDocumentCard } from './UnreadableDocumentCard';

/** One card for each stored document that could not be loaded. The parent provides the gap between them. */
export function UnreadableDocumentsNotice(): ReactNode {
  const documents = useUnreadableDocumentStore((state) => state.unreadableDocuments);
  return documents.map((document) => <UnreadableDocumentCard key={document.key} document={document} />);
}
