import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useThemeColors } from '../../theme/themes';
import { MAX_BAR_FONT_SCALE, RADIUS, SPACING } from '../../theme/tokens';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { OpacityPressable } from './OpacityPressable';

interface ExtendedFabProps {
  label: string;
  isExtended: boolean;
  onPress: () => void;
}

export function ExtendedFab({ label, isExtended, onPress }: ExtendedFabProps): ReactNode {
  const colors = useThemeColors();
  const colorStyle = { backgroundColor: colors.primary, boxShadow: `0 4px 12px ${colors.shadow}` };
  return (
    <OpacityPressable role="button" aria-label={label} onPress={() => onPress()} style={[styles.fab, colorStyle]}>
      <AppIcon name="plus" color="onPrimary" />
      {isExtended && (
        <AppText variant="labelLarge" color="onPrimary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.label}>
          {label}
        </AppText>
      )}
    </OpacityPressable>
  );
}

const styles = StyleSheet.create({
  fab: {
    alignSelf: 'flex-end',
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.lg,
    borderRadius: RADIUS.fab,
  },
  label: { marginLeft: SPACING.sm, marginRight: SPACING.xs },
});
