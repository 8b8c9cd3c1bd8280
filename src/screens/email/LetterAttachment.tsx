import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { AppIcon } from '../../components/AppIcon';
import { OpacityPressable } from '../../components/controls/OpacityPressable';
import { PageThumbnail } from '../../components/pages/PageThumbnail';
import { useCurrentResume } from '../../hooks/useCurrentResume';
import { getLetterFileName } from '../../services/mail/letterPdf';
import { playHaptic } from '../../services/playHaptic';
import { ATTACHMENT_THUMBNAIL_WIDTH, AttachmentRow } from './AttachmentRow';
import type { EmailForm } from './EmailForm';

export function LetterAttachment({ form }: { form: EmailForm }): ReactNode {
  const resume = useCurrentResume();

  async function handlePreview(): Promise<void> {
    const isValid = await form.trigger(['subject', 'newText', 'addressee', 'company'], { shouldFocus: true });
    if (!isValid) return playHaptic('error');
    Keyboard.dismiss();
    router.navigate(`/resume/${resume.id}/letter-preview`);
  }

  // Only the header is recognizable at this size, and the letter has the resume's.
  const thumbnail = <PageThumbnail resume={resume} width={ATTACHMENT_THUMBNAIL_WIDTH} />;
  return (
    <OpacityPressable role="button" aria-label="Preview the letter PDF" onPress={handlePreview}>
      <AttachmentRow thumbnail={thumbnail} fileName={getLetterFileName(resume)} status="Tap to preview">
        <AppIcon name="chevron-right" size={22} color="primary" />
      </AttachmentRow>
    </OpacityPressable>
  );
}
