import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorToken } from '../../theme/colors';
import { useThemeColors } from '../../theme/themes';
import { MAX_BAR_FONT_SCALE, RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';

export const FIELD_HEIGHT = 56;
const LABEL_HEIGHT = 24;

interface FieldOutlineProps extends PropsWithChildren {
  label: string;
  isFocused?: boolean;
  hasError: boolean;
}

/** A field's outline. The label always sits on the border, which leaves room for an example as placeholder. */
export function FieldOutline({ label, isFocused = false, hasError, children }: FieldOutlineProps): ReactNode {
  const colors = useThemeColors();
  const focusColor = isFocused ? 'primary' : undefined;
  const stateColor: ColorToken | undefined = hasError ? 'error' : focusColor;

  return (
    <View style={[styles.field, { backgroundColor: colors.surface }]}>
      <View
        style={[styles.border, { borderColor: colors[stateColor ?? 'outline'], borderWidth: stateColor ? 2 : 1 }]}
      />
      {children}
      <View aria-hidden style={styles.label}>
        <View style={[styles.borderGap, { backgroundColor: colors.surface }]} />
        <AppText
          variant="labelMedium"
          color={stateColor ?? 'onSurfaceVariant'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { marginTop: SPACING.xs, borderRadius: RADIUS.input },
  border: { position: 'absolute', inset: 0, borderRadius: RADIUS.input, pointerEvents: 'none' },
  label: {
    position: 'absolute',
    top: -LABEL_HEIGHT / 2,
    left: SPACING.md,
    maxWidth: '88%',
    height: LABEL_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    pointerEvents: 'none',
  },
  borderGap: { position: 'absolute', top: LABEL_HEIGHT / 2, right: 0, left: 0, height: 3 },
});
