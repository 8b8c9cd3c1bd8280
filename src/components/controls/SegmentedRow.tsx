import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeFontScale } from '../../hooks/useIsLargeFontScale';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { SegmentedControl, type SegmentedControlProps } from './SegmentedControl';

/** A segmented control beside its visible label, or below it at large font scales. */
export function SegmentedRow<Value extends string>({
  style,
  ...controlProps
}: SegmentedControlProps<Value>): ReactNode {
  const isSideBySide = !useIsLargeFontScale();
  return (
    <View style={[isSideBySide && styles.row, style]}>
      <AppText variant="titleSmall" style={isSideBySide && styles.label}>
        {controlProps.label}
      </AppText>
      <SegmentedControl {...controlProps} style={isSideBySide && styles.control} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
  control: { flex: 2 },
});
