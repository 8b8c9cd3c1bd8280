import { router } from 'expo-router';
import { ImportError } from '../../formats/ImportError';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useServices } from '../../hooks/useServices';
import { getCreationContext } from '../../services/getCreationContext';
import { planImport } from '../../services/imports/planImport';
import { readImportFile } from '../../services/imports/readImportFile';
import { getDefaultSettings } from '../../services/storage/getDefaultSettings';
import { getLibrary } from '../../store/libraryState';
import { setPendingImport } from '../../store/pendingImportStore';

interface FileImport {
  /** True from the tap, so that a spinner is already showing when decoding a backup blocks the JavaScript thread. */
  isImporting: boolean;
  importFile: () => Promise<void>;
}

function describeReadFailure(error: unknown): string {
  return error instanceof ImportError ? error.message : 'Could not read this file. Nothing was imported.';
}

/** Lets the user pick a file, then opens its import summary or says why it was refused. */
export function useImportFile(): FileImport {
  const { fileDialogs } = useServices();
  const { isRunning, runTask } = useExclusiveTask(describeReadFailure);

  async function importFile(): Promise<void> {
    const file = await fileDialogs.pickFile();
    if (!file) return;
    const creationContext = getCreationContext();
    const content = await readImportFile(file, getLibrary().settings, creationContext);
    const plan = planImport(content, getLibrary(), getDefaultSettings(), creationContext.createId);
    setPendingImport({ content, plan });
    router.navigate('/import');
  }

  return { isImporting: isRunning, importFile: () => runTask(importFile) };
}
