import { create } from 'zustand';
import type { ImportPlan } from '../services/imports/planImport';
import type { ImportContent } from '../services/imports/readImportFile';

/** A file that was read and awaits the user's confirmation. */
export interface PendingImport {
  content: ImportContent;
  plan: ImportPlan;
}

interface PendingImportState {
  pendingImport: PendingImport | null;
}

export const usePendingImportStore = create<PendingImportState>(() => ({ pendingImport: null }));

export function setPendingImport(pendingImport: PendingImport | null): void {
  usePendingImportStore.setState({ pendingImport });
}
