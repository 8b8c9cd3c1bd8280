import { screen } from 'expo-router/testing-library';
import { SLOW_MODE_DELAY_MS } from '../../dev/standInModes';
import { buildResume } from '../support/builders';
import {
  advanceTime,
  doublePressButton,
  fillField,
  pressButton,
  pressControl,
  renderApp,
  waitForWrites,
} from '../support/renderApp';
import { renderResumeRoute } from '../support/renderResumeRoute';

async function changeFullName(fullName: string) {
  await pressButton('Personal details');
  await fillField('Full name', fullName);
  await pressButton('Save');
}

describe('Share', () => {
  it('uses the PDF that was printed when the preview opened', async () => {
    const { pdfPrinter, shareSheet } = await renderResumeRoute('preview');
    expect(pdfPrinter.requests).toHaveLength(1);

    await pressButton('Share');

    expect(shareSheet.sharedFiles).toMatchObject([{ fileName: 'Maya_Okonedo_Resume.pdf' }]);
    expect(pdfPrinter.requests).toHaveLength(1);
  });

  it('tapped twice while printing waits for the one print and shares once', async () => {
    const { pdfPrinter, shareSheet } = await renderResumeRoute('preview', { modes: { pdfPrinter: 'slow' } });
    const shareFile = jest.spyOn(shareSheet, 'shareFile');

    await doublePressButton('Share');
    await advanceTime(SLOW_MODE_DELAY_MS);

    expect(pdfPrinter.requests).toHaveLength(1);
    expect(shareFile).toHaveBeenCalledTimes(1);
  });

  it('opens no sheet when the preview was left while printing', async () => {
    const { shareSheet } = await renderResumeRoute('', { modes: { pdfPrinter: 'slow' } });
    await pressButton('Preview');
    await pressButton('Share');

    await pressButton('Back');
    await advanceTime(SLOW_MODE_DELAY_MS);

    expect(shareSheet.sharedFiles).toHaveLength(0);
  });

  it('shares only the edited resume when an earlier preview is still printing', async () => {
    const { shareSheet } = await renderResumeRoute('', { modes: { pdfPrinter: 'slow' } });
    await pressButton('Preview');
    await pressButton('Share');
    await pressButton('Back');
    await changeFullName('Ira Novak');

    await pressButton('Preview');
    await pressButton('Share');
    await advanceTime(SLOW_MODE_DELAY_MS);

    expect(shareSheet.sharedFiles).toMatchObject([{ text: expect.stringContaining('Ira Novak') }]);
  });

  it('gives two resumes with the same full name their own content', async () => {
    const titles = ['Sales lead', 'Data analyst'];
    const resumes = titles.map((title) => buildResume({ title, personal: { headline: title } }));
    const { shareSheet } = await renderApp({ resumes });

    for (const title of titles) {
      await pressButton(`Actions for ${title}`);
      await pressButton('Preview PDF');
      await pressButton('Share');
      await pressButton('Back');
    }

    expect(shareSheet.sharedFiles.map(({ text }) => /Sales lead|Data analyst/.exec(text)?.[0])).toEqual(titles);
  });

  it('prints a name that was edited after a failed write, and keeps the failure visible', async () => {
    const { shareSheet } = await renderResumeRoute('', { modes: { keyValueStore: 'full' } });
    await pressControl('switch', /Hobbies/);
    await waitForWrites();
    await changeFullName('Ira Novak');

    await pressButton('Preview');
    await pressButton('Share');

    expect(screen.getByRole('alert')).toHaveTextContent(/Storage is full/);
    expect(shareSheet.sharedFiles).toMatchObject([
      { fileName: 'Ira_Novak_Resume.pdf', text: expect.stringContaining('Ira Novak') },
    ]);
  });

  it('reports a share sheet that fails', async () => {
    await renderResumeRoute('preview', { modes: { shareSheet: 'failing' } });

    await pressButton('Share');

    expect(screen.getByRole('alert')).toHaveTextContent('Could not export the file.');
  });

  it('removes the failure message when a retry succeeds', async () => {
    const { modes } = await renderResumeRoute('preview', { modes: { shareSheet: 'failing' } });
    await pressButton('Share');
    modes.shareSheet = 'working';

    await pressButton('Share');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('Save to device', () => {
  it('confirms with the name that the file was saved under', async () => {
    await renderResumeRoute('preview');

    await pressButton('Save to device');
    await pressButton('Save to device');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Saved Maya_Okonedo_Resume.+\.pdf$/);
  });

  it('says nothing when the picker is cancelled', async () => {
    await renderResumeRoute('preview', { modes: { saveDialog: 'cancelled' } });

    await pressButton('Save to device');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('names full storage', async () => {
    await renderResumeRoute('preview', { modes: { saveDialog: 'full' } });

    await pressButton('Save to device');

    expect(screen.getByRole('alert')).toHaveTextContent(/Storage is full/);
  });

  it('does nothing while the share sheet is open', async () => {
    const { fileDialogs } = await renderResumeRoute('preview', { modes: { shareSheet: 'slow' } });
    await pressButton('Share');

    await pressButton('Save to device');
    await advanceTime(SLOW_MODE_DELAY_MS);

    expect(fileDialogs.savedFiles).toHaveLength(0);
  });
});

describe('the menu', () => {
  it.each([
    ['Word', 'docx'],
    ['plain text', 'txt'],
    ['JSON Resume', 'json'],
  ])('saves the resume as %s', async (formatName, extension) => {
    await renderResumeRoute('preview');

    await pressButton('More options');
    await pressButton(`Export as ${formatName}`);
    await pressButton('Save to device');

    expect(await screen.findByText(`Saved Maya_Okonedo_Resume.${extension}`)).toBeOnTheScreen();
  });

  it('shares another format even when the PDF has failed', async () => {
    const { shareSheet } = await renderResumeRoute('preview', { modes: { pdfPrinter: 'failing' } });

    await pressButton('More options');
    await pressButton('Export as plain text');
    await pressButton('Share');

    expect(shareSheet.sharedFiles).toMatchObject([{ fileName: 'Maya_Okonedo_Resume.txt' }]);
  });
});
