import { composeAsync, isAvailableAsync, MailComposerStatus } from 'expo-mail-composer';
import { Platform } from 'react-native';
import type { MailComposer } from '../services/interfaces/sharing';
import { assertFileHasContent } from './assertFileHasContent';

export const mailComposer: MailComposer = {
  isAvailable: () => isAvailableAsync(),
  async composeMail({ recipients, subject, body, attachments }) {
    const attachmentUris = attachments.map(({ uri }) => uri);
    attachmentUris.forEach(assertFileHasContent);
    const { status } = await composeAsync({ recipients, subject, body, isHtml: false, attachments: attachmentUris });
    // Android reports `sent` even after a cancellation.
    return Platform.OS === 'android' || status === MailComposerStatus.UNDETERMINED ? 'unknown' : status;
  },
};
