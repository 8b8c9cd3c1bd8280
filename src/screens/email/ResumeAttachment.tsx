import type { ReactNode } from 'react';
import { AppIcon } from '../../components/AppIcon';
import { AppIconButton } from '../../components/controls/AppIconButton';
import { PageThumbnail } from '../../components/pages/PageThumbnail';
import { formatCount } from '../../domain/formatCount';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCurrentResume } from '../../hooks/useCurrentResume';
import type { Pdf } from '../../hooks/usePdf';
import { describePdfFailure } from '../preview/describePdfFailure';
import { ATTACHMENT_THUMBNAIL_WIDTH, AttachmentRow } from './AttachmentRow';

const BYTES_PER_KILOBYTE = 1000;

function describePdf({ document, file }: Pdf): string {
  if (!document || !file) return 'Creating your PDF…';
  return `${formatCount(document.pageCount, 'page')} · ${Math.ceil(file.sizeBytes / BYTES_PER_KILOBYTE)} KB`;
}

export function ResumeAttachment({ pdf }: { pdf: Pdf }): ReactNode {
  const resume = useCurrentResume();
  const errorMessage = pdf.error ? describePdfFailure(pdf.error) : undefined;
  useAnnouncement(errorMessage);

  return (
    <AttachmentRow
      thumbnail={<PageThumbnail resume={resume} width={ATTACHMENT_THUMBNAIL_WIDTH} />}
      fileName={pdf.fileName}
      status={errorMessage ?? describePdf(pdf)}
      hasError={errorMessage !== undefined}
    >
      {errorMessage ? (
        <AppIconButton
          icon="refresh"
          label="Try again"
          color="onSecondaryContainer"
          fillColor="secondaryContainer"
          onPress={pdf.retry}
        />
      ) : (
        <AppIcon name="paperclip" size={22} />
      )}
    </AttachmentRow>
  );
}
