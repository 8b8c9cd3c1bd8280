import type { ExportMethod } from '../../hooks/useFileExport';
import type { SheetAction } from './SheetActions';

/** Saving is an action of its own because Android's share sheet cannot save a file. */
export function buildExportActions(onExport: (method: ExportMethod) => void): SheetAction[] {
  return [
    {
      icon: 'tray-arrow-down',
      label: 'Save to device',
      description: 'Choose a folder, such as Documents',
      onPress: () => onExport('save'),
    },
    {
      icon: 'share-variant-outline',
      label: 'Share',
      description: 'Send it to a cloud drive or another app',
      onPress: () => onExport('share'),
    },
  ];
}
