import { composeAsync, isAvailableAsync, MailComposerStatus } from 'expo-mail-composer';
import { Platform } from 'react-native';
import { resetNativeFiles, writeCacheFile } from '../../tests/support/nativeFiles';
import { mailComposer } from './mailComposer';

jest.mock('expo-mail-composer', () => ({
  ...jest.requireActual('expo-mail-composer'),
  composeAsync: jest.fn(),
  isAvailableAsync: jest.fn(),
}));

const MESSAGE = { recipients: ['jobs@example.com'], subject: 'Application', body: 'R&D\n\n<Maya>', attachments: [] };

afterEach(resetNativeFiles);

it('reports that no mail app is available', async () => {
  jest.mocked(isAvailableAsync).mockResolvedValue(false);

  expect(await mailComposer.isAvailable()).toBe(false);
});

it('composes plain text with the attachment URIs', async () => {
  jest.mocked(composeAsync).mockResolvedValue({ status: MailComposerStatus.SENT });
  const file = writeCacheFile('Maya_Resume.pdf');

  await mailComposer.composeMail({ ...MESSAGE, attachments: [file] });

  expect(composeAsync).toHaveBeenLastCalledWith({ ...MESSAGE, isHtml: false, attachments: [file.uri] });
});

it('rejects an empty attachment', async () => {
  const attachments = [writeCacheFile('Maya_Resume.pdf', '')];

  await expect(mailComposer.composeMail({ ...MESSAGE, attachments })).rejects.toThrow('missing or empty');
});

it.each([
  [MailComposerStatus.SENT, Platform.select({ ios: 'sent', android: 'unknown' })],
  [MailComposerStatus.CANCELLED, Platform.select({ ios: 'cancelled', android: 'unknown' })],
  [MailComposerStatus.UNDETERMINED, 'unknown'],
])('maps the status %s to the outcome %s', async (status, expectedOutcome) => {
  jest.mocked(composeAsync).mockResolvedValue({ status });

  expect(await mailComposer.composeMail(MESSAGE)).toBe(expectedOutcome);
});
