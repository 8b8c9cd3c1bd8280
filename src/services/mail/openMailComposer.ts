import type { MailComposer, MailMessage, MailOutcome } from '../interfaces/sharing';

export type ComposerOutcome = MailOutcome | 'unavailable' | 'failed';

/** Never rejects: the caller offers the share sheet when there is no mail app or it does not open. */
export async function openMailComposer(mailComposer: MailComposer, message: MailMessage): Promise<ComposerOutcome> {
  try {
    return (await mailComposer.isAvailable()) ? await mailComposer.composeMail(message) : 'unavailable';
  } catch {
    return 'failed';
  }
}
