import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import { OverlineLabel } from './OverlineLabel';

interface LabeledGroupProps extends PropsWithChildren {
  label: string;
  hint?: string;
}

/** An overline above its content, spaced for a screen's scroll view. */
export function LabeledGroup({ label, hint, children }: LabeledGroupProps): ReactNode {
  return (
    <View style={styles.group}>
      <OverlineLabel label={label} hint={hint} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm, marginTop: SPACING.xs },
});
