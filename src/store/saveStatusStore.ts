import { create } from 'zustand';

interface SaveStatusState {
  /** `saving` while a write is pending; `failed` from a failed write until a retry succeeds. */
  saveStatus: 'saved' | 'saving' | 'failed';
}

export const useSaveStatusStore = create<SaveStatusState>(() => ({ saveStatus: 'saved' }));
