import { createFakeServices } from '../../../dev/services.fake';
import { showInterstitialIfDue } from './showInterstitialIfDue';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([0, 1, 2, 4, 5, 7])('requests no interstitial at exportCount %i', async (exportCount) => {
  const { adProvider } = createFakeServices({ ads: 'ready' });

  await showInterstitialIfDue(adProvider, exportCount);

  expect(adProvider.interstitialLoadCount).toBe(0);
});

it.each([3, 6, 9])('shows one interstitial at exportCount %i', async (exportCount) => {
  const { adProvider } = createFakeServices({ ads: 'ready' });

  await showInterstitialIfDue(adProvider, exportCount);

  expect(adProvider.interstitialShowCount).toBe(1);
});

it.each(['slow', 'unreachable', 'refusing'] as const)('resolves without an ad when the provider is %s', async (ads) => {
  const { adProvider } = createFakeServices({ ads });

  await Promise.all([showInterstitialIfDue(adProvider, 3), jest.runAllTimersAsync()]);

  expect(adProvider).toMatchObject({ interstitialLoadCount: 1, interstitialShowCount: 0 });
});
