import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from 'react-native-paper';
import { AppText } from '../../components/AppText';
import { LIGHT_COLORS } from '../../theme/colors';
import { MAX_BAR_FONT_SCALE, RADIUS, SPACING } from '../../theme/tokens';

/** Dark in both themes, because it can lie on a white page. */
export function NoPhotoBadge({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  return (
    <View style={[styles.badge, style]}>
      <View aria-hidden>
        <Icon source="account-off-outline" size={15} color={LIGHT_COLORS.inverseOnSurface} />
      </View>
      <AppText variant="labelMedium" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.label}>
        No photo
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.badge,
    backgroundColor: LIGHT_COLORS.inverseSurface,
  },
  label: { color: LIGHT_COLORS.inverseOnSurface },
});
