import type { ReactNode } from 'react';
import { AppButton } from '../../components/controls/AppButton';
import { AppDialog } from '../../components/overlays/AppDialog';
import type { ResolvedEmail } from '../../domain/coverLetter/resolveEmail';
import { CopyLetterButton } from './CopyLetterButton';

const MESSAGE = 'Hireleaf cannot see what happens there, so check its outbox to be sure.';
// Some Android mail apps drop the body of a message that has attachments.
const MISSING_BODY_ADVICE = 'If your letter did not appear, copy it and paste it in.';

interface UnknownOutcomeDialogProps {
  email: ResolvedEmail;
  onDone: () => void;
  onClose: () => void;
}

/** Asks whether the user has finished, where the platform does not report whether the email was sent. */
export function UnknownOutcomeDialog({ email, onDone, onClose }: UnknownOutcomeDialogProps): ReactNode {
  const isLetterInBody = email.letter !== null && !email.isLetterAttached;
  const actions = (
    <>
      <AppButton variant="text" label="Keep editing" onPress={onClose} />
      <AppButton label="Done" onPress={onDone} />
    </>
  );
  return (
    <AppDialog
      icon="email-outline"
      title="Passed to your mail app"
      message={isLetterInBody ? `${MESSAGE} ${MISSING_BODY_ADVICE}` : MESSAGE}
      actions={actions}
      onClose={onClose}
    >
      {isLetterInBody && <CopyLetterButton text={email.body} />}
    </AppDialog>
  );
}
