import type { FormatContext } from '../../../document/content/formatDates';
import { getTranslation } from '../../../document/content/getTranslation';
import { useSettingsStore } from '../../../store/settingsStore';

/** The date format of the app's screens, which stay in English whatever the document language is. */
export function useFormatContext(): FormatContext {
  const dateFormat = useSettingsStore((settings) => settings.dateFormat);
  return { translation: getTranslation('en'), dateFormat, now: new Date() };
}
