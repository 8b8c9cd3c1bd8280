import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { AppButton } from '../../components/controls/AppButton';
import { useThemeColors } from '../../theme/themes';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../theme/tokens';

export function FitSuggestion({ onFit }: { onFit: () => void }): ReactNode {
  const colors = useThemeColors();
  return (
    <View style={[styles.row, { backgroundColor: colors.warningContainer }]}>
      <AppText variant="bodySmall" color="warning" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.text}>
        A few lines spill onto page 2
      </AppText>
      <AppButton isCompact variant="text" label="Fit to one page" onPress={onFit} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.xl, paddingRight: SPACING.sm },
  text: { flex: 1 },
});
