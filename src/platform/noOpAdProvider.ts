import type { AdProvider } from '../services/interfaces/ads';

/** The release has no ad vendor, so banner slots stay collapsed and no interstitial is ever ready. */
export const noOpAdProvider: AdProvider = {
  showBanner: async () => null,
  loadInterstitial: async () => false,
  showInterstitial: async () => {},
};
