import { getLocales } from 'expo-localization';
import { createDefaultSettings, type Settings } from '../../domain/settings';

/** Returns the settings of a fresh install in the device's region. */
export function getDefaultSettings(): Settings {
  return createDefaultSettings(getLocales()[0].regionCode);
}
