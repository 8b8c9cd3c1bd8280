import { screen } from 'expo-router/testing-library';
import { SLOW_MODE_DELAY_MS } from '../../dev/standInModes';
import { buildResume } from '../support/builders';
import { advanceTime, fillField, pressButton, pressControl } from '../support/renderApp';
import { renderResumeRoute } from '../support/renderResumeRoute';

it('shows the pages and their count before printing ends', async () => {
  await renderResumeRoute('preview', { modes: { pdfPrinter: 'slow' } });

  expect(screen.getByText('1 page · Letter · Classic')).toBeOnTheScreen();
  expect(screen.getByTestId('html-view').props).toMatchObject({
    isInteractive: true,
    html: expect.stringContaining('Page 1 of 1'),
  });
});

it('disables exports until the pages are laid out', async () => {
  await renderResumeRoute('preview', { modes: { layoutEngine: 'slow' } });
  expect(screen.getByText('Creating your PDF…')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();

  await advanceTime(SLOW_MODE_DELAY_MS);

  expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
});

it.each([
  [{ layoutEngine: 'failing' }, 'Could not create PDF, try again'],
  [{ pdfPrinter: 'failing' }, 'Could not create PDF, try again'],
  [{ pdfPrinter: 'full' }, 'Storage is full, free up space'],
] as const)('with %j shows "%s" and disables exports', async (modes, expectedMessage) => {
  await renderResumeRoute('preview', { modes });

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(screen.getAllByRole('button', { name: /^(Save to device|Email|Share)$/, disabled: true })).toHaveLength(3);
});

it('can share after Try again succeeds', async () => {
  const { modes, shareSheet } = await renderResumeRoute('preview', { modes: { pdfPrinter: 'failing' } });
  modes.pdfPrinter = 'working';

  await pressButton('Try again');
  await pressButton('Share');

  expect(shareSheet.sharedFiles).toHaveLength(1);
});

it('prints once more after the template chooser closes, however many templates were tried', async () => {
  const { pdfPrinter } = await renderResumeRoute('preview');
  await pressButton('More options');
  await pressButton('Change template');

  await pressControl('radio', 'Compact');
  await pressControl('radio', 'Modern');
  await pressButton('Back');

  expect(screen.getByText('1 page · Letter · Modern')).toBeOnTheScreen();
  expect(pdfPrinter.requests).toHaveLength(2);
});

describe('a resume without a name', () => {
  const resume = buildResume({ personal: { fullName: '' } });

  it.each(['preview', 'email', 'letter-preview'])('is asked for one at %s and is not printed', async (route) => {
    const { pdfPrinter } = await renderResumeRoute(route, { resume });

    expect(screen.getByRole('button', { name: 'Add your name' })).toBeOnTheScreen();
    expect(pdfPrinter.requests).toHaveLength(0);
  });

  it('is previewed once the name is saved', async () => {
    await renderResumeRoute('preview', { resume });

    await pressButton('Add your name');
    await fillField('Full name', 'Ira Novak');
    await pressButton('Save');

    expect(screen.getByTestId('html-view').props.html).toContain('Ira Novak');
  });
});
