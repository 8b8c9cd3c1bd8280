import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { LabeledGroup } from '../../components/LabeledGroup';
import { DividedCard } from '../../components/lists/DividedCard';
import { ActionSheet } from '../../components/overlays/ActionSheet';
import { buildExportActions } from '../../components/overlays/buildExportActions';
import { MAX_BACKUP_MEGABYTES } from '../../formats/backup/backupSchema';
import { BackupTooLargeError } from '../../formats/backup/encodeBackup';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useFileExport } from '../../hooks/useFileExport';
import { useServices } from '../../hooks/useServices';
import { createBackupFile } from '../../services/backup/createBackupFile';
import { describeWriteFailure } from '../../services/storage/describeWriteFailure';
import { getDefaultSettings } from '../../services/storage/getDefaultSettings';
import { deleteAllData } from '../../store/deleteAllData';
import { getLibrary } from '../../store/libraryState';
import { showSnackbar } from '../../store/snackbarStore';
import { useImportFile } from '../import/useImportFile';
import { DeleteAllDialog } from './DeleteAllDialog';
import { SettingsRow } from './SettingsRow';
import { useDocumentCounts } from './useDocumentCounts';

function describeBackupFailure(error: unknown): string {
  if (!(error instanceof BackupTooLargeError)) return describeWriteFailure(error, 'export the backup');
  return `A backup holds up to ${MAX_BACKUP_MEGABYTES} MB. Delete some resumes or photos, then try again.`;
}

export function DataGroup(): ReactNode {
  const services = useServices();
  const { isImporting, importFile } = useImportFile();
  const { resumesLabel, coverLettersLabel } = useDocumentCounts();
  const [overlay, setOverlay] = useState<'backup' | 'deleteAll' | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  const backup = useFileExport(describeBackupFailure);
  const backupActions = buildExportActions((method) =>
    backup.exportFile(method, () => createBackupFile(services, getLibrary(), new Date())),
  );
  const deletion = useExclusiveTask(() => 'Could not delete everything. Try again.');

  async function handleDeleteAll(): Promise<void> {
    await deleteAllData(services, getDefaultSettings());
    router.navigate('/');
    showSnackbar('All data deleted');
  }

  return (
    <LabeledGroup label="Your data">
      <DividedCard>
        <SettingsRow
          icon="tray-arrow-up"
          title="Export a backup"
          subtitle={`${resumesLabel}, ${coverLettersLabel}`}
          isBusy={backup.activeMethod !== null}
          onPress={() => setOverlay('backup')}
        />
        <SettingsRow
          icon="folder-open-outline"
          title="Import a file"
          subtitle="Backup or resume file"
          isBusy={isImporting}
          onPress={importFile}
        />
        <SettingsRow
          isDestructive
          icon="trash-can-outline"
          title="Delete all data"
          isBusy={deletion.isRunning}
          onPress={() => setOverlay('deleteAll')}
        />
      </DividedCard>
      {overlay === 'backup' && (
        <ActionSheet
          title="Export a backup"
          subtitle={`One file with ${resumesLabel}, ${coverLettersLabel}, photos, signatures and settings. It has no password, so keep it somewhere private.`}
          actions={backupActions}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'deleteAll' && (
        <DeleteAllDialog
          onExportBackup={() => setOverlay('backup')}
          onConfirm={() => deletion.runTask(handleDeleteAll)}
          onClose={closeOverlay}
        />
      )}
    </LabeledGroup>
  );
}
