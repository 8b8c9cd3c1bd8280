import type { SheetAction } from '../../components/overlays/SheetActions';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useServices } from '../../hooks/useServices';
import type { ExportFile } from '../../services/interfaces/sharing';
import { playHaptic } from '../../services/playHaptic';
import { showSnackbar } from '../../store/snackbarStore';

export interface FileExport {
  isExporting: boolean;
  exportActions: SheetAction[];
}

/** Returns the sheet actions that save or share the file of `createFile`. They do not count towards ads. */
export function useFileExport(
  createFile: () => Promise<ExportFile>,
  describeFailure: (error: unknown) => string,
): FileExport {
  const { fileDialogs, shareSheet } = useServices();
  const { isRunning, runTask } = useExclusiveTask(describeFailure);

  async function saveFile(): Promise<void> {
    const fileName = await fileDialogs.saveFile(await createFile());
    if (fileName === null) return;
    playHaptic('success');
    showSnackbar(`Saved ${fileName}`);
  }

  async function shareFile(): Promise<void> {
    await shareSheet.shareFile(await createFile());
  }

  return {
    isExporting: isRunning,
    exportActions: [
      {
        icon: 'tray-arrow-down',
        label: 'Save to device',
        description: 'Choose a folder, such as Documents',
        onPress: () => runTask(saveFile),
      },
      {
        icon: 'share-variant-outline',
        label: 'Share',
        description: 'Send it to a cloud drive or another phone',
        onPress: () => runTask(shareFile),
      },
    ],
  };
}
