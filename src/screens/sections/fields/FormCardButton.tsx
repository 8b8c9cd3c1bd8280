import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppButton } from '../../../components/controls/AppButton';
import { SPACING } from '../../../theme/tokens';

/** A text button that is aligned with the left edge of a card's fields. */
export function FormCardButton(buttonProps: ComponentProps<typeof AppButton>): ReactNode {
  return <AppButton variant="text" style={styles.button} {...buttonProps} />;
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginLeft: -SPACING.md, marginTop: -SPACING.xs, marginBottom: -SPACING.sm },
});
