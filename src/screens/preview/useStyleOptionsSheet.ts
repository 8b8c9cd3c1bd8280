import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { OVERLAY_EXIT_DURATION_MS } from '../../components/overlays/Overlay';
import type { CoveringSheet } from './PreviewPages';

interface StyleOptionsSheetState extends CoveringSheet {
  openSheet: () => void;
  closeSheet: () => void;
}

/** The sheet starts open when the route has `?sheet=style`. */
export function useStyleOptionsSheet(): StyleOptionsSheetState {
  const { sheet } = useLocalSearchParams<{ sheet?: string }>();
  const [isOpen, setIsOpen] = useState(sheet === 'style');
  const closedPosition = useWindowDimensions().height;
  const topPosition = useSharedValue(closedPosition);

  function closeSheet(): void {
    setIsOpen(false);
    // An unmounted sheet no longer reports its position.
    topPosition.set(withTiming(closedPosition, { duration: OVERLAY_EXIT_DURATION_MS }));
  }

  return { isOpen, topPosition, openSheet: () => setIsOpen(true), closeSheet };
}
