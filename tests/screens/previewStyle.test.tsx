import { range } from 'es-toolkit';
import { screen } from 'expo-router/testing-library';
import { ACCENT_COLORS } from '../../src/domain/accentColors';
import { DEFAULT_RESUME_STYLE } from '../../src/domain/resume/createResume';
import { buildAchievement, buildResume } from '../support/builders';
import { pressButton, pressControl, readStoredResume } from '../support/renderApp';
import { renderResumeRoute } from '../support/renderResumeRoute';

// What the fake layout engine fits on one Letter page of the classic template, plus a few lines.
const SHORT_OVERFLOW_LINE_COUNT = 39;

function buildResumeWithLines(lineCount: number) {
  return buildResume({ achievements: range(lineCount).map(() => buildAchievement()) });
}

it('stores the accent, text size and spacing with the resume', async () => {
  const resume = buildResume();
  const services = await renderResumeRoute('preview?sheet=style', { resume });

  await pressControl('radio', 'Teal');
  await pressControl('radio', 'Large');
  await pressControl('radio', 'Airy');

  expect(await readStoredResume(services, resume.id)).toMatchObject({
    accentColor: ACCENT_COLORS.Teal,
    hasCustomAccentColor: true,
    style: { textSize: 'large', spacing: 'airy' },
  });
});

it('keeps the previous pages on screen while a change is laid out', async () => {
  const { modes } = await renderResumeRoute('preview?sheet=style');
  const pageViews = screen.getAllByTestId('html-view', { includeHiddenElements: true });
  modes.layoutEngine = 'slow';

  await pressControl('radio', 'Teal');

  pageViews.forEach((pageView) => expect(pageView).toBeOnTheScreen());
});

it('prints the changes once, when the sheet closes', async () => {
  const { pdfPrinter, shareSheet } = await renderResumeRoute('preview');
  await pressButton('Style');
  await pressControl('radio', 'Teal');
  await pressControl('radio', 'Large');
  expect(pdfPrinter.requests).toHaveLength(1);

  await pressButton('Done');
  await pressButton('Share');

  expect(pdfPrinter.requests).toHaveLength(2);
  expect(shareSheet.sharedFiles[0]?.text.toUpperCase()).toContain(ACCENT_COLORS.Teal);
});

it('does not print again when the sheet closes without a change', async () => {
  const { pdfPrinter } = await renderResumeRoute('preview');

  await pressButton('Style');
  await pressButton('Done');

  expect(pdfPrinter.requests).toHaveLength(1);
});

it('resets to the default style and the accent of the template', async () => {
  const resume = buildResume({
    accentColor: ACCENT_COLORS.Teal,
    hasCustomAccentColor: true,
    style: { textSize: 'small', spacing: 'tight', fitToOnePage: true },
  });
  const services = await renderResumeRoute('preview?sheet=style', { resume });

  await pressButton('Reset');

  expect(await readStoredResume(services, resume.id)).toMatchObject({
    accentColor: ACCENT_COLORS.Burgundy,
    hasCustomAccentColor: false,
    style: DEFAULT_RESUME_STYLE,
  });
});

it('says when a resume is too long for one page', async () => {
  await renderResumeRoute('preview?sheet=style', { resume: buildResumeWithLines(100) });

  await pressControl('switch', 'Fit to one page');

  expect(screen.getByText('Too long for one page')).toBeOnTheScreen();
});

it('suggests Fit when a few lines spill, and reports its result', async () => {
  await renderResumeRoute('preview', { resume: buildResumeWithLines(SHORT_OVERFLOW_LINE_COUNT) });

  await pressButton('Fit to one page');

  expect(screen.getByRole('switch', { checked: true })).toHaveTextContent(/Fits with text at/);
  expect(screen.getByText(/^1 page/, { includeHiddenElements: true })).toBeOnTheScreen();
});

it.each([5, 65])('does not suggest Fit for a resume of %i lines', async (lineCount) => {
  await renderResumeRoute('preview', { resume: buildResumeWithLines(lineCount) });

  expect(screen.queryByRole('button', { name: 'Fit to one page' })).toBeNull();
});
