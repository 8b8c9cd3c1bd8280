import type { MailComposer, MailMessage, MailOutcome } from '../src/services/interfaces/sharing';
import type { FakeDisk } from './fakeDisk';
import { type RecordedFile, recordFile } from './recordFile';
import { simulateMode, type StandInModes } from './standInModes';

interface RecordedMessage extends MailMessage {
  attachments: RecordedFile[];
}

export interface FakeMailComposer extends MailComposer {
  messages: RecordedMessage[];
  /** What `composeMail` resolves to. */
  outcome: MailOutcome;
}

export function createFakeMailComposer(modes: StandInModes, disk: FakeDisk): FakeMailComposer {
  const composer: FakeMailComposer = {
    messages: [],
    outcome: 'unknown',
    isAvailable: async () => modes.mailComposer !== 'noMailApp',
    async composeMail(message) {
      if (modes.mailComposer === 'noMailApp') throw new Error('composeMail failed: no mail app is installed');
      await simulateMode(modes.mailComposer, 'composeMail');
      composer.messages.push({ ...message, attachments: message.attachments.map((file) => recordFile(disk, file)) });
      return composer.outcome;
    },
  };
  return composer;
}
