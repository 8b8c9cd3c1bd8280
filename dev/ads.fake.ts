import type { AdProvider, Banner } from '../src/services/interfaces/ads';
import { simulateMode, type StandInModes } from './standInModes';

/** What the fake displays. The caller passes it in, so that this module also loads without React Native. */
interface PlaceholderAds extends Banner {
  presentInterstitial(): Promise<void>;
}

export interface FakeAdProvider extends AdProvider {
  interstitialLoadCount: number;
  interstitialShowCount: number;
}

export function createFakeAdProvider(modes: StandInModes, placeholders: PlaceholderAds): FakeAdProvider {
  let isInterstitialReady = false;

  async function requestAd(): Promise<boolean> {
    if (modes.ads === 'unreachable') throw new Error('Ad request failed: the network is unreachable');
    if (modes.ads === 'slow') await simulateMode('slow', 'requestAd');
    return modes.ads !== 'refusing';
  }

  const provider: FakeAdProvider = {
    interstitialLoadCount: 0,
    interstitialShowCount: 0,
    async showBanner() {
      return (await requestAd()) ? { BannerView: placeholders.BannerView } : null;
    },
    async loadInterstitial() {
      provider.interstitialLoadCount += 1;
      isInterstitialReady = await requestAd();
      return isInterstitialReady;
    },
    async showInterstitial() {
      if (!isInterstitialReady) throw new Error('showInterstitial was called before an interstitial had loaded');
      isInterstitialReady = false;
      provider.interstitialShowCount += 1;
      await placeholders.presentInterstitial();
    },
  };
  return provider;
}
