import { screen } from 'expo-router/testing-library';
import { createFakeServices } from '../../dev/services.fake';
import { SLOW_MODE_DELAY_MS } from '../../dev/standInModes';
import { buildResume } from '../support/builders';
import { advanceTime, pressButton, renderApp, restartApp, waitForWrites } from '../support/renderApp';
import { renderResumeRoute } from '../support/renderResumeRoute';

describe.each(['/', '/letters'])('the banner at %s', (url) => {
  it('appears when an ad is ready', async () => {
    await renderApp({ url, services: createFakeServices({ ads: 'ready' }) });

    expect(screen.getByLabelText('Advertisement')).toBeOnTheScreen();
  });

  it('stays collapsed until a slow ad is ready', async () => {
    await renderApp({ url, services: createFakeServices({ ads: 'slow' }) });
    expect(screen.queryByLabelText('Advertisement')).toBeNull();

    await advanceTime(SLOW_MODE_DELAY_MS);

    expect(screen.getByLabelText('Advertisement')).toBeOnTheScreen();
  });

  it.each(['unreachable', 'refusing'] as const)('collapses without an error when the provider is %s', async (ads) => {
    await renderApp({ url, services: createFakeServices({ ads }) });

    expect(screen.queryByLabelText('Advertisement')).toBeNull();
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

it.each(['/settings', '/new-resume', '/letter/new', '/resume/cv', '/resume/cv/preview', '/resume/cv/email'])(
  'shows no banner at %s',
  async (url) => {
    await renderApp({ url, resumes: [buildResume({ id: 'cv' })] });

    expect(screen.queryByLabelText('Advertisement')).toBeNull();
  },
);

describe('the interstitial', () => {
  async function exportTwice() {
    await pressButton('Share');
    await pressButton('Save to device');
  }

  it('follows the third export, counting Share, Save to device and Email', async () => {
    const { adProvider } = await renderResumeRoute('preview');
    await exportTwice();
    await pressButton('Email');
    expect(adProvider.interstitialLoadCount).toBe(0);

    await pressButton('Open in mail app');

    expect(adProvider.interstitialShowCount).toBe(1);
  });

  it('is requested only after the share sheet has closed', async () => {
    const { adProvider, modes } = await renderResumeRoute('preview');
    await exportTwice();
    modes.shareSheet = 'slow';
    await pressButton('Share');
    expect(adProvider.interstitialLoadCount).toBe(0);

    await advanceTime(SLOW_MODE_DELAY_MS);

    expect(adProvider.interstitialLoadCount).toBe(1);
  });

  it('counts exports across a restart', async () => {
    const resume = buildResume();
    const services = await renderResumeRoute('preview', { resume });
    await exportTwice();
    await waitForWrites();
    await restartApp(services, `/resume/${resume.id}/preview`);

    await pressButton('Share');

    expect(services.adProvider.interstitialShowCount).toBe(1);
  });

  it.each(['cancelled', 'failing'] as const)('does not count a save whose dialog is %s', async (saveDialog) => {
    const { adProvider, modes } = await renderResumeRoute('preview');
    await exportTwice();
    modes.saveDialog = saveDialog;

    await pressButton('Save to device');

    expect(adProvider.interstitialLoadCount).toBe(0);
  });

  it.each(['slow', 'unreachable', 'refusing'] as const)('delays and fails no export when it is %s', async (ads) => {
    const { shareSheet } = await renderResumeRoute('preview', { modes: { ads } });

    for (let exportCount = 0; exportCount < 4; exportCount++) await pressButton('Share');

    expect(shareSheet.sharedFiles).toHaveLength(4);
    expect(screen.queryByRole('alert')).toBeNull();
  });
});
