import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIconButton } from '../../../components/controls/AppIconButton';
import { SPACING } from '../../../theme/tokens';

/** Puts an icon button at the right of the field in `children`. */
export function FieldActionRow({
  children,
  ...buttonProps
}: PropsWithChildren<ComponentProps<typeof AppIconButton>>): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.field}>{children}</View>
      <View style={styles.action}>
        <AppIconButton {...buttonProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  field: { flex: 1 },
  action: { marginTop: SPACING.sm, marginRight: -SPACING.md },
});
