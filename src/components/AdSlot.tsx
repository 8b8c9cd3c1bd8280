import { useCallback, type ReactNode } from 'react';
import { useAsyncValue } from '../hooks/useAsyncValue';
import { useServices } from '../hooks/useServices';
import type { BannerSlot } from '../services/interfaces/ads';

/** Has no height until a banner is ready. A slow, unreachable or refusing provider leaves it collapsed. */
export function AdSlot({ slot }: { slot: BannerSlot }): ReactNode {
  const { adProvider } = useServices();
  const loadBanner = useCallback(() => adProvider.showBanner(slot), [adProvider, slot]);
  const { value: banner } = useAsyncValue(loadBanner);
  return banner && <banner.BannerView />;
}
