import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { SPACING } from '../../../theme/tokens';

export const HIDDEN_TEXT = 'Hidden from the PDF';

export function HiddenLabel(): ReactNode {
  return (
    <View style={styles.row}>
      <AppIcon name="eye-off-outline" size={16} />
      <AppText variant="labelMedium" color="onSurfaceVariant" style={styles.text}>
        {HIDDEN_TEXT}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginTop: 2 },
  text: { flexShrink: 1 },
});
