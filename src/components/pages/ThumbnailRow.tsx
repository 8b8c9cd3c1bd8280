import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeFontScale } from '../../hooks/useIsLargeFontScale';
import { useThemeColors } from '../../theme/themes';
import { SPACING } from '../../theme/tokens';

/** The body of a card: a thumbnail on the preview backdrop beside `children`, or above them at large font scales. */
export function ThumbnailRow({ thumbnail, children }: PropsWithChildren<{ thumbnail: ReactNode }>): ReactNode {
  const colors = useThemeColors();
  const isSideBySide = !useIsLargeFontScale();
  return (
    <View style={isSideBySide && styles.row}>
      <View style={[styles.panel, { backgroundColor: colors.previewBackground }]}>{thumbnail}</View>
      <View style={[styles.details, isSideBySide && styles.fill]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  panel: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: 14, paddingVertical: SPACING.md },
  details: { gap: SPACING.xs, padding: SPACING.lg },
  fill: { flex: 1 },
});
