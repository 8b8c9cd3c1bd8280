import { router, useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { changeStyle } from '../../domain/resume/styleOperations';
import type { ExportFormat } from '../../formats/serializeResume';
import { useCurrentResume } from '../../hooks/useCurrentResume';
import { useDocumentExport } from '../../hooks/useDocumentExport';
import type { ExportMethod } from '../../hooks/useFileExport';
import { useResumePdf } from '../../hooks/useResumePdf';
import { useServices } from '../../hooks/useServices';
import { exportResumeAs } from '../../services/exports/exportResumeAs';
import { updateResume } from '../../store/resumeStore';
import { useSettingsStore } from '../../store/settingsStore';
import { ExportBar } from './ExportBar';
import { FitSuggestion } from './FitSuggestion';
import { FullNameGate } from './FullNameGate';
import { PdfScreen } from './PdfScreen';
import { PreviewHeaderActions } from './PreviewHeaderActions';
import { PreviewMenu } from './PreviewMenu';
import { StyleOptionsSheet } from './StyleOptionsSheet';
import { useStyleOptionsSheet } from './useStyleOptionsSheet';

const TITLE = 'Preview';

export function PreviewScreen(): ReactNode {
  return (
    <FullNameGate title={TITLE}>
      <ResumePreview />
    </FullNameGate>
  );
}

function ResumePreview(): ReactNode {
  const services = useServices();
  const resume = useCurrentResume();
  const settings = useSettingsStore();
  const isFocused = useIsFocused();
  const optionsSheet = useStyleOptionsSheet();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  // The Style sheet and the template chooser change the resume on every tap, so printing waits until they close.
  const pdf = useResumePdf(resume, { shouldPrint: isFocused && !optionsSheet.isOpen });
  const fileExport = useDocumentExport();
  // The resume must not change while an export waits for its file.
  const isExporting = fileExport.activeMethod !== null;

  function handleFit(): void {
    if (isExporting) return;
    updateResume(resume.id, (current) => changeStyle(current, { fitToOnePage: true }));
    optionsSheet.openSheet();
  }

  function handleFormatExport(method: ExportMethod, format: ExportFormat): void {
    void fileExport.exportFile(method, () => exportResumeAs(services, resume, settings, format));
  }

  const headerActions = !optionsSheet.isOpen && (
    <PreviewHeaderActions
      isDisabled={isExporting}
      onOpenStyle={optionsSheet.openSheet}
      onOpenMenu={() => setIsMenuOpen(true)}
    />
  );
  const footer = (
    <>
      {pdf.document?.hasShortSecondPage && !pdf.error && <FitSuggestion onFit={handleFit} />}
      <ExportBar pdf={pdf} fileExport={fileExport} onEmail={() => router.navigate(`/resume/${resume.id}/email`)} />
    </>
  );
  return (
    <>
      <PdfScreen title={TITLE} pdf={pdf} headerActions={headerActions} footer={footer} sheet={optionsSheet} />
      {optionsSheet.isOpen && (
        <StyleOptionsSheet
          resume={resume}
          fit={pdf.document?.fit ?? { status: 'off' }}
          topPosition={optionsSheet.topPosition}
          onClose={optionsSheet.closeSheet}
        />
      )}
      {isMenuOpen && (
        <PreviewMenu
          title={resume.title}
          onChangeTemplate={() => router.navigate(`/resume/${resume.id}/template`)}
          onExport={handleFormatExport}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
