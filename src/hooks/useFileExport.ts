import { useNavigation } from 'expo-router';
import { useState } from 'react';
import type { ExportFile } from '../services/interfaces/sharing';
import { playHaptic } from '../services/playHaptic';
import { showSnackbar } from '../store/snackbarStore';
import { useExclusiveTask } from './useExclusiveTask';
import { useServices } from './useServices';

export type ExportMethod = 'share' | 'save';

export interface FileExport {
  /** The method of the export that is running. */
  activeMethod: ExportMethod | null;
  /** Does nothing while another export is running. */
  exportFile: (method: ExportMethod, createFile: () => Promise<ExportFile>) => Promise<void>;
}

/** Shares or saves one file at a time. `onExported` is called once the system has taken it and closed its sheet. */
export function useFileExport(describeFailure: (error: unknown) => string, onExported?: () => void): FileExport {
  const { fileDialogs, shareSheet } = useServices();
  const navigation = useNavigation();
  const { isRunning, runTask } = useExclusiveTask(describeFailure);
  const [latestMethod, setLatestMethod] = useState<ExportMethod | null>(null);

  async function shareFile(file: ExportFile): Promise<void> {
    playHaptic('success');
    await shareSheet.shareFile(file);
    onExported?.();
  }

  async function saveFile(file: ExportFile): Promise<void> {
    const fileName = await fileDialogs.saveFile(file);
    if (fileName === null) return;
    playHaptic('success');
    showSnackbar(`Saved ${fileName}`);
    onExported?.();
  }

  function exportFile(method: ExportMethod, createFile: () => Promise<ExportFile>): Promise<void> {
    return runTask(async () => {
      setLatestMethod(method);
      const file = await createFile();
      // Leaving the screen while the file is being created cancels the export.
      if (!navigation.isFocused()) return;
      await (method === 'share' ? shareFile(file) : saveFile(file));
    });
  }

  return { activeMethod: isRunning ? latestMethod : null, exportFile };
}
