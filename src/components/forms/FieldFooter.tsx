import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';

interface FieldFooterProps {
  errorMessage?: string;
  helperText?: string;
  counter?: { length: number; limit: number };
}

/** The line below a field: its error or helper text at the left, its character count at the right. */
export function FieldFooter({ errorMessage, helperText, counter }: FieldFooterProps): ReactNode {
  useAnnouncement(errorMessage);
  if (!errorMessage && !helperText && !counter) return null;

  return (
    <View style={styles.row}>
      {errorMessage ? (
        <AppText role="alert" variant="labelMedium" color="error" style={[styles.message, styles.error]}>
          {errorMessage}
        </AppText>
      ) : (
        <AppText color="onSurfaceVariant" style={[styles.caption, styles.message]}>
          {helperText}
        </AppText>
      )}
      {counter && (
        <AppText color={counter.length > counter.limit ? 'error' : 'onSurfaceVariant'} style={styles.caption}>
          {`${counter.length}/${counter.limit}`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingTop: SPACING.xs,
  },
  message: { flex: 1 },
  // Sets the error apart from the next field's label, which has the same weight.
  error: { marginBottom: SPACING.xs },
  caption: { fontSize: 12, lineHeight: 16 },
});
