import { useNavigation } from 'expo-router';
import type { ResolvedEmail } from '../../domain/coverLetter/resolveEmail';
import { useCurrentResume } from '../../hooks/useCurrentResume';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import type { Pdf } from '../../hooks/usePdf';
import { useServices } from '../../hooks/useServices';
import { createLetterPdf } from '../../services/mail/letterPdf';
import { openMailComposer, type ComposerOutcome } from '../../services/mail/openMailComposer';
import { recordExport } from '../../store/recordExport';
import { useSettingsStore } from '../../store/settingsStore';
import { describePdfFailure } from '../preview/describePdfFailure';

export interface ComposerResult {
  email: ResolvedEmail;
  outcome: ComposerOutcome;
}

interface MailComposerTask {
  isRunning: boolean;
  openComposer: (email: ResolvedEmail) => Promise<void>;
}

/** Prints the attachments and opens the mail composer, for one email at a time. */
export function useMailComposer(resumePdf: Pdf, onResult: (result: ComposerResult) => void): MailComposerTask {
  const services = useServices();
  const resume = useCurrentResume();
  const settings = useSettingsStore();
  const navigation = useNavigation();
  const { isRunning, runTask } = useExclusiveTask(describePdfFailure);

  async function composeEmail(email: ResolvedEmail): Promise<void> {
    const { recipients, subject, body, letter, isLetterAttached } = email;
    const attachments = [await resumePdf.getFile()];
    if (letter && isLetterAttached) attachments.push(await createLetterPdf(services, resume, letter, settings));
    // Leaving the screen while the attachments are printed cancels the email.
    if (!navigation.isFocused()) return;

    const outcome = await openMailComposer(services.mailComposer, { recipients, subject, body, attachments });
    if (outcome !== 'unavailable' && outcome !== 'failed') recordExport(services);
    onResult({ email, outcome });
  }

  return { isRunning, openComposer: (email) => runTask(() => composeEmail(email)) };
}
