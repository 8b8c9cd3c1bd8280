import { useState, type ReactNode } from 'react';
import { AppButton } from '../../components/controls/AppButton';
import { NoticeCard } from '../../components/NoticeCard';
import { ActionSheet } from '../../components/overlays/ActionSheet';
import { buildExportActions } from '../../components/overlays/buildExportActions';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useFileExport } from '../../hooks/useFileExport';
import { useServices } from '../../hooks/useServices';
import { writeExportFile } from '../../services/exports/writeExportFile';
import { describeWriteFailure } from '../../services/storage/describeWriteFailure';
import { getDefaultSettings } from '../../services/storage/getDefaultSettings';
import type { UnreadableDocument } from '../../services/storage/library';
import { getLibrary } from '../../store/libraryState';
import { getLibraryWriter, reloadLibrary } from '../../store/persistence';
import { describeUnreadableDocument } from './describeUnreadableDocument';

const EXPORT_DESCRIPTION = { fileName: 'Hireleaf_Unreadable_Data.json', mimeType: 'application/json' };

export function UnreadableDocumentCard({ document }: { document: UnreadableDocument }): ReactNode {
  const services = useServices();
  const [overlay, setOverlay] = useState<'export' | 'delete' | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  const { runTask } = useExclusiveTask(() => 'This phone’s storage did not respond. Try again.');
  const { activeMethod, exportFile } = useFileExport((error) => describeWriteFailure(error, 'export the data'));
  const exportActions = buildExportActions((method) =>
    exportFile(method, () => writeExportFile(services, { ...EXPORT_DESCRIPTION, content: document.content ?? '' })),
  );

  async function retryRead(): Promise<void> {
    await reloadLibrary(services, getDefaultSettings());
    const hasReadFailed = getLibrary().unreadableDocuments.some(
      ({ key, content }) => key === document.key && content === null,
    );
    if (hasReadFailed) throw new Error(`Cannot read key "${document.key}"`);
  }

  return (
    <NoticeCard tone="warning" icon="file-alert-outline" {...describeUnreadableDocument(document)}>
      <AppButton
        variant="destructiveText"
        label="Delete"
        accessibilityLabel="Delete unreadable data"
        onPress={() => setOverlay('delete')}
      />
      {document.content === null ? (
        <AppButton variant="text" label="Retry" onPress={() => runTask(retryRead)} />
      ) : (
        <AppButton
          variant="text"
          label="Export"
          accessibilityLabel="Export unreadable data"
          isBusy={activeMethod !== null}
          onPress={() => setOverlay('export')}
        />
      )}
      {overlay === 'export' && (
        <ActionSheet
          title="Export the data"
          subtitle="A text file with the data exactly as it is stored."
          actions={exportActions}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'delete' && (
        <ConfirmDialog
          title="Delete the unreadable data?"
          message="Everything that you can see in the app stays. This cannot be undone."
          confirmLabel="Delete"
          onConfirm={() => runTask(() => getLibraryWriter().deleteUnreadableDocument(document.key))}
          onClose={closeOverlay}
        />
      )}
    </NoticeCard>
  );
}
