import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemeColors } from '../../theme/themes';
import { RADIUS } from '../../theme/tokens';

const RING_OUTSET = 5;

/** Outlines the page that is its parent, without affecting layout. */
export function SelectionRing(): ReactNode {
  const colors = useThemeColors();
  return <View style={[styles.ring, { borderColor: colors.primary }]} />;
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    inset: -RING_OUTSET,
    borderWidth: 2,
    borderRadius: RADIUS.page + RING_OUTSET,
    pointerEvents: 'none',
  },
});
