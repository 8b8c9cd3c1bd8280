import { create } from 'zustand';

export interface SnackbarAction {
  label: string;
  onPress: () => void;
}

export interface SnackbarMessage {
  text: string;
  action?: SnackbarAction;
}

interface SnackbarState {
  /** Disappears after a timeout. */
  transientMessage: SnackbarMessage | null;
  /** Shown below any transient message, until it is set to `null`. */
  persistentMessage: SnackbarMessage | null;
}

export const useSnackbarStore = create<SnackbarState>(() => ({ transientMessage: null, persistentMessage: null }));

export function showSnackbar(text: string, action?: SnackbarAction): void {
  useSnackbarStore.setState({ transientMessage: { text, action } });
}

export function dismissSnackbar(): void {
  useSnackbarStore.setState({ transientMessage: null });
}

export function setPersistentSnackbar(persistentMessage: SnackbarMessage | null): void {
  useSnackbarStore.setState({ persistentMessage });
}
