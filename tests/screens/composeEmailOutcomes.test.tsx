import { setStringAsync } from 'expo-clipboard';
import { screen } from 'expo-router/testing-library';
import { SLOW_MODE_DELAY_MS, type StandInModes } from '../../dev/standInModes';
import { buildCoverLetter } from '../support/builders';
import { advanceTime, fillField, pressButton } from '../support/renderApp';
import { renderResumeRoute } from '../support/renderResumeRoute';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

beforeEach(() => jest.mocked(setStringAsync).mockClear());

async function composeEmailToAcme(modes: Partial<StandInModes> = {}) {
  const letter = buildCoverLetter({ addressee: '', company: '', body: 'I admire {company}.' });
  const services = await renderResumeRoute('preview', { coverLetters: [letter], modes });
  await pressButton('Email');
  await fillField('Company', 'Acme');
  return services;
}

it.each([
  ['sent', 'Your mail app is sending the email'],
  ['saved', 'Saved to your mail drafts'],
] as const)('returns to the preview when the outcome is %s', async (outcome, expectedMessage) => {
  const { mailComposer } = await composeEmailToAcme();
  mailComposer.outcome = outcome;

  await pressButton('Open in mail app');

  expect(screen.getByRole('heading', { name: 'Preview' })).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

it('keeps the form and says nothing when the composer is cancelled', async () => {
  const { mailComposer } = await composeEmailToAcme();
  mailComposer.outcome = 'cancelled';

  await pressButton('Open in mail app');

  expect(screen.getByLabelText('Company')).toHaveDisplayValue('Acme');
  expect(screen.queryByRole('alert')).toBeNull();
});

it('opens no composer when the screen was left while printing', async () => {
  const { mailComposer } = await composeEmailToAcme({ pdfPrinter: 'slow' });
  await pressButton('Open in mail app');

  await pressButton('Back');
  await pressButton('Discard');
  await advanceTime(SLOW_MODE_DELAY_MS);

  expect(mailComposer.messages).toHaveLength(0);
});

it('can send after a failed resume PDF is retried', async () => {
  const { mailComposer, modes } = await renderResumeRoute('email', { modes: { pdfPrinter: 'full' } });
  expect(screen.getByText(/Storage is full/)).toBeOnTheScreen();
  modes.pdfPrinter = 'working';

  await pressButton('Try again');
  await pressButton('Open in mail app');

  expect(mailComposer.messages).toHaveLength(1);
});

describe('an unknown outcome', () => {
  beforeEach(async () => {
    const { mailComposer } = await composeEmailToAcme();
    mailComposer.outcome = 'unknown';
    await pressButton('Open in mail app');
  });

  it('is not reported as sent', () => {
    expect(screen.getByText('Passed to your mail app')).toBeOnTheScreen();
    expect(screen.queryByText(/\b(sent|sending)\b/i, { includeHiddenElements: true })).toBeNull();
  });

  it('keeps the form after Keep editing', async () => {
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Company')).toHaveDisplayValue('Acme');
  });

  it('leaves no draft after Done', async () => {
    await pressButton('Done');
    await pressButton('Email');

    expect(screen.getByLabelText('Company')).toHaveDisplayValue('');
  });
});

describe.each(['noMailApp', 'failing'] as const)('with the mail composer mode %s', (mailComposer) => {
  it('offers to share the resume', async () => {
    const { shareSheet } = await composeEmailToAcme({ mailComposer });

    await pressButton('Open in mail app');
    await pressButton('Share resume');

    expect(shareSheet.sharedFiles).toMatchObject([{ fileName: 'Maya_Okonedo_Resume.pdf' }]);
  });

  it('offers to share the filled letter as a PDF', async () => {
    const { shareSheet } = await composeEmailToAcme({ mailComposer });

    await pressButton('Open in mail app');
    await pressButton('Share letter PDF');

    expect(shareSheet.sharedFiles).toMatchObject([{ text: expect.stringContaining('I admire Acme.') }]);
  });

  it('offers to copy the filled letter', async () => {
    await composeEmailToAcme({ mailComposer });

    await pressButton('Open in mail app');
    await pressButton('Copy letter text');

    expect(setStringAsync).toHaveBeenCalledWith('I admire Acme.');
    expect(screen.getByRole('button', { name: 'Letter copied' })).toBeOnTheScreen();
  });
});
