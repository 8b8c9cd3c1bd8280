import { useCallback, useState, type ReactNode } from 'react';
import { NotFoundScreen } from '../../components/NotFoundScreen';
import type { LetterInput } from '../../document/content/resolveLetterContent';
import { useCoverLetters } from '../../hooks/useCoverLetters';
import { useCurrentResume } from '../../hooks/useCurrentResume';
import { useDocumentExport } from '../../hooks/useDocumentExport';
import { usePdf } from '../../hooks/usePdf';
import { useServices } from '../../hooks/useServices';
import { getLetterFileName } from '../../services/mail/letterPdf';
import { layoutCoverLetter } from '../../services/pdf/layoutCoverLetter';
import { useSettingsStore } from '../../store/settingsStore';
import { ExportBar } from '../preview/ExportBar';
import { FullNameGate } from '../preview/FullNameGate';
import { PdfScreen } from '../preview/PdfScreen';
import { readDraftLetter } from './emailDraft';

const TITLE = 'Cover letter';

export function LetterPreviewScreen(): ReactNode {
  return (
    <FullNameGate title={TITLE}>
      <DraftLetterPreview />
    </FullNameGate>
  );
}

function DraftLetterPreview(): ReactNode {
  const resume = useCurrentResume();
  const coverLetters = useCoverLetters();
  const [letter] = useState(() => readDraftLetter(resume, coverLetters));
  if (!letter) {
    return (
      <NotFoundScreen title="No letter to preview" text="Choose a letter and a company when you email a resume." />
    );
  }
  return <LetterPreview letter={letter} />;
}

function LetterPreview({ letter }: { letter: LetterInput }): ReactNode {
  const services = useServices();
  const resume = useCurrentResume();
  const settings = useSettingsStore();
  const layoutDocument = useCallback(
    () => layoutCoverLetter(services, resume, letter, settings),
    [services, resume, letter, settings],
  );
  const pdf = usePdf({ layoutDocument, fileName: getLetterFileName(resume), shouldPrint: true });
  const fileExport = useDocumentExport();
  return <PdfScreen title={TITLE} pdf={pdf} footer={<ExportBar pdf={pdf} fileExport={fileExport} />} />;
}
