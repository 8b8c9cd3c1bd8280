import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useThemeColors } from '../../theme/themes';
import { SPACING } from '../../theme/tokens';

/** A fixed bar that extends under the home indicator. */
export function BottomActionBar({ style, ...viewProps }: ViewProps): ReactNode {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const barStyle = {
    paddingBottom: insets.bottom,
    backgroundColor: colors.elevation.level2,
    borderColor: colors.outlineVariant,
  };
  return (
    <View style={[styles.bar, barStyle]}>
      <View {...viewProps} style={[styles.content, style]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
