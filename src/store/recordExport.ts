import { showInterstitialIfDue } from '../services/ads/showInterstitialIfDue';
import type { Services } from '../services/Services';
import { incrementExportCount } from './exportCountStore';

/** Counts an export whose system sheet has closed. It does not wait for the interstitial that may follow. */
export function recordExport({ adProvider }: Pick<Services, 'adProvider'>): void {
  void showInterstitialIfDue(adProvider, incrementExportCount());
}
