import { PAPER_BY_SIZE } from '../../document/layout/paper';
import { useSettingsStore } from '../../store/settingsStore';

/** Returns the height of a page of the user's paper size when it is drawn `width` wide. */
export function usePageHeight(width: number): number {
  const paperSize = useSettingsStore((settings) => settings.paperSize);
  const { widthPx, heightPx } = PAPER_BY_SIZE[paperSize];
  return Math.round((width * heightPx) / widthPx);
}
