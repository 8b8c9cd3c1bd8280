import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useThemeColors } from '../theme/themes';
import { RADIUS } from '../theme/tokens';

export function OutlinedCard({ style, ...viewProps }: ViewProps): ReactNode {
  const colors = useThemeColors();
  const colorStyle = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  return <View {...viewProps} style={[styles.card, colorStyle, style]} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: 1, overflow: 'hidden' },
});
