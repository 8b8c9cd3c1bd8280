import { create } from 'zustand';
import { createDefaultSettings, type Settings } from '../domain/settings';

export const useSettingsStore = create<Settings>(() => createDefaultSettings(null));

export function updateSettings(changes: Partial<Settings>): void {
  useSettingsStore.setState(changes);
}
