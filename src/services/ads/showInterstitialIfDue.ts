import { withTimeout } from 'es-toolkit';
import type { AdProvider } from '../interfaces/ads';

const EXPORTS_PER_INTERSTITIAL = 3;
// An ad that arrived later would interrupt whatever the user does next.
const LOAD_TIMEOUT_MS = 1000;

/** Shows an interstitial after every third export, if one is ready. Never rejects. */
export async function showInterstitialIfDue(adProvider: AdProvider, exportCount: number): Promise<void> {
  if (exportCount < 1 || exportCount % EXPORTS_PER_INTERSTITIAL !== 0) return;
  try {
    const isReady = await withTimeout(() => adProvider.loadInterstitial(), LOAD_TIMEOUT_MS);
    if (isReady) await adProvider.showInterstitial();
  } catch {
    // A slow or unreachable provider is the normal offline state, so the user sees no error.
  }
}
