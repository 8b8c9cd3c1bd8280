import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { AppButton } from '../controls/AppButton';

/** The last action of an `AppHeader`. */
export function HeaderButton(buttonProps: ComponentProps<typeof AppButton>): ReactNode {
  return <AppButton isCompact style={styles.button} {...buttonProps} />;
}

const styles = StyleSheet.create({
  button: { marginRight: SPACING.sm },
});
