import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppHeader } from '../../components/layout/AppHeader';
import { Screen } from '../../components/layout/Screen';
import { getTemplate } from '../../document/templates/registry';
import { formatCount } from '../../domain/formatCount';
import { useCurrentResume } from '../../hooks/useCurrentResume';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { Pdf } from '../../hooks/usePdf';
import { useSettingsStore } from '../../store/settingsStore';
import { LoadingBar } from './LoadingBar';
import { PdfErrorState } from './PdfErrorState';
import { PreviewPages, type CoveringSheet } from './PreviewPages';
import { usePreviewBackdrop } from './usePreviewBackdrop';

interface PdfScreenProps {
  title: string;
  pdf: Pdf;
  headerActions?: ReactNode;
  footer: ReactNode;
  sheet?: CoveringSheet;
}

/** Shows the pages of the current resume or of its letter, or why there are none. */
export function PdfScreen({ title, pdf, headerActions, footer, sheet }: PdfScreenProps): ReactNode {
  const template = getTemplate(useCurrentResume().templateId);
  const paperSize = useSettingsStore((settings) => settings.paperSize);
  const backdrop = usePreviewBackdrop();
  const [headerSize, handleHeaderLayout] = useLayoutSize();
  const isLoading = !pdf.document && !pdf.error;
  const details = compact([pdf.document && formatCount(pdf.document.pageCount, 'page'), paperSize, template.name]);

  const header = (
    <View onLayout={handleHeaderLayout}>
      <AppHeader title={title} subtitle={isLoading ? 'Creating your PDF…' : details.join(' · ')}>
        {headerActions}
      </AppHeader>
    </View>
  );
  return (
    <Screen header={header} footer={footer} backgroundColor={backdrop}>
      {pdf.error ? (
        <PdfErrorState error={pdf.error} onRetry={pdf.retry} />
      ) : (
        <PreviewPages document={pdf.document} headerHeight={headerSize.height} sheet={sheet} />
      )}
      {isLoading && <LoadingBar label="Creating your PDF" />}
    </Screen>
  );
}
