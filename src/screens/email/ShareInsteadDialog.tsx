import type { ReactNode } from 'react';
import { AppButton } from '../../components/controls/AppButton';
import { AppDialog } from '../../components/overlays/AppDialog';
import type { LetterInput } from '../../document/content/resolveLetterContent';
import { useCurrentResume } from '../../hooks/useCurrentResume';
import { useDocumentExport } from '../../hooks/useDocumentExport';
import type { Pdf } from '../../hooks/usePdf';
import { useServices } from '../../hooks/useServices';
import { createLetterPdf } from '../../services/mail/letterPdf';
import { useSettingsStore } from '../../store/settingsStore';
import { CopyLetterButton } from './CopyLetterButton';

interface ShareInsteadDialogProps {
  title: string;
  resumePdf: Pdf;
  letter: LetterInput | null;
  onClose: () => void;
}

/** Stays open after each action, because the share sheet takes one file and no text. */
export function ShareInsteadDialog({ title, resumePdf, letter, onClose }: ShareInsteadDialogProps): ReactNode {
  const services = useServices();
  const resume = useCurrentResume();
  const settings = useSettingsStore();
  const { activeMethod, exportFile } = useDocumentExport();
  const isExporting = activeMethod !== null;

  return (
    <AppDialog
      icon="email-off-outline"
      tone="warning"
      title={title}
      message="You can still send it through Gmail, Outlook or any other app."
      actions={<AppButton variant="text" label="Close" onPress={onClose} />}
      onClose={onClose}
    >
      <AppButton
        icon="share-variant-outline"
        label="Share resume"
        isDisabled={isExporting}
        onPress={() => exportFile('share', resumePdf.getFile)}
      />
      {letter && (
        <>
          <AppButton
            variant="tonal"
            icon="file-document-outline"
            label="Share letter PDF"
            isDisabled={isExporting}
            onPress={() => exportFile('share', () => createLetterPdf(services, resume, letter, settings))}
          />
          <CopyLetterButton text={letter.body} />
        </>
      )}
    </AppDialog>
  );
}
