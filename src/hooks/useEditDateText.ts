import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { formatEditDate } from '../domain/dates/formatEditDate';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Formats `updatedAt` again when the app returns to the foreground, because a phone can suspend it for days. */
export function useEditDateText(updatedAt: string): string {
  return useSyncExternalStore(subscribeToAppState, () => formatEditDate(updatedAt, new Date()));
}
