import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';

interface OverlineLabelProps {
  label: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

export function OverlineLabel({ label, hint, style }: OverlineLabelProps): ReactNode {
  return (
    <View style={[styles.row, style]}>
      <AppText role="heading" variant="labelSmall" color="onSurfaceVariant" style={styles.label}>
        {label}
      </AppText>
      {hint !== undefined && (
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  label: { textTransform: 'uppercase' },
});
