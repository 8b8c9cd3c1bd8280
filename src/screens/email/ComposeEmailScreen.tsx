import { useEffect, useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { AppButton } from '../../components/controls/AppButton';
import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { FormScrollView } from '../../components/forms/FormScrollView';
import { RestoredDraftNotice } from '../../components/forms/RestoredDraftNotice';
import { useFormDraft } from '../../components/forms/useFormDraft';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { AppHeader } from '../../components/layout/AppHeader';
import { BottomActionBar } from '../../components/layout/BottomActionBar';
import { Screen } from '../../components/layout/Screen';
import { navigateBack } from '../../components/navigation/navigateBack';
import { createEmailDefaults, createEmailFormSchema, type EmailFormValues } from '../../domain/coverLetter/emailForm';
import { resolveEmail } from '../../domain/coverLetter/resolveEmail';
import { useCoverLetters } from '../../hooks/useCoverLetters';
import { useCurrentResume } from '../../hooks/useCurrentResume';
import { useResumePdf } from '../../hooks/useResumePdf';
import { playHaptic } from '../../services/playHaptic';
import { showSnackbar } from '../../store/snackbarStore';
import { FullNameGate } from '../preview/FullNameGate';
import { CoverLetterCard } from './CoverLetterCard';
import { getEmailDraftId } from './emailDraft';
import { MessageCard } from './MessageCard';
import { ShareInsteadDialog } from './ShareInsteadDialog';
import { UnknownOutcomeDialog } from './UnknownOutcomeDialog';
import { useMailComposer, type ComposerResult } from './useMailComposer';

const TITLE = 'Compose email';

export function ComposeEmailScreen(): ReactNode {
  return (
    <FullNameGate title={TITLE}>
      <ComposeEmailForm />
    </FullNameGate>
  );
}

function ComposeEmailForm(): ReactNode {
  const resume = useCurrentResume();
  const coverLetters = useCoverLetters();
  const defaultValues = createEmailDefaults(resume, coverLetters[0]);
  const form = useSchemaForm(createEmailFormSchema(coverLetters), defaultValues);
  const { isDirty } = useFormState({ control: form.control });
  const { isRestored, discardDraft, closeDraft } = useFormDraft(form, getEmailDraftId(resume));
  const [result, setResult] = useState<ComposerResult | null>(null);
  const [isFinished, setIsFinished] = useState(false);
  const resumePdf = useResumePdf(resume, { shouldPrint: true });

  function finishEmail(): void {
    closeDraft();
    setResult(null);
    setIsFinished(true);
  }

  function handleResult({ email, outcome }: ComposerResult): void {
    if (outcome !== 'sent' && outcome !== 'saved') return setResult({ email, outcome });
    playHaptic('success');
    // iOS reports `sent` once the message is queued, also without a network.
    showSnackbar(outcome === 'sent' ? 'Your mail app is sending the email' : 'Saved to your mail drafts');
    finishEmail();
  }

  const { isRunning, openComposer } = useMailComposer(resumePdf, handleResult);

  function handleSubmit(values: EmailFormValues): void {
    Keyboard.dismiss();
    void openComposer(resolveEmail(values, resume, coverLetters));
  }

  // Closing waits for the render that releases the discard guard.
  useEffect(() => {
    if (isFinished) navigateBack();
  }, [isFinished]);

  const footer = (
    <BottomActionBar>
      <AppButton
        icon="send-outline"
        label="Open in mail app"
        isBusy={isRunning}
        isDisabled={Boolean(resumePdf.error)}
        onPress={form.handleSubmit(handleSubmit, () => playHaptic('error'))}
      />
    </BottomActionBar>
  );
  return (
    <Screen header={<AppHeader title={TITLE} />} footer={footer}>
      <FormScrollView>
        {isRestored && <RestoredDraftNotice onDiscard={discardDraft} />}
        <MessageCard form={form} resumePdf={resumePdf} />
        <CoverLetterCard form={form} />
      </FormScrollView>
      <DiscardGuard hasChanges={isDirty && !isFinished} onDiscard={closeDraft} />
      {result?.outcome === 'unknown' && (
        <UnknownOutcomeDialog email={result.email} onDone={finishEmail} onClose={() => setResult(null)} />
      )}
      {(result?.outcome === 'unavailable' || result?.outcome === 'failed') && (
        <ShareInsteadDialog
          title={result.outcome === 'failed' ? 'Could not open the mail app' : 'No mail app is set up'}
          resumePdf={resumePdf}
          letter={result.email.letter}
          onClose={() => setResult(null)}
        />
      )}
    </Screen>
  );
}
