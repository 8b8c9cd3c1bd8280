import type { ComponentType } from 'react';

export type BannerSlot = 'resumes' | 'coverLetters';

export interface Banner {
  BannerView: ComponentType;
}

export interface AdProvider {
  /** Resolves once a banner for `slot` is ready, or to `null` when there is none. Rejects when unreachable. */
  showBanner(slot: BannerSlot): Promise<Banner | null>;
  /** Resolves to whether an interstitial is ready. Rejects when unreachable. */
  loadInterstitial(): Promise<boolean>;
  showInterstitial(): Promise<void>;
}
