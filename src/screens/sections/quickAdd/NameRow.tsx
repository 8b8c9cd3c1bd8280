import { compact } from 'es-toolkit';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { OpacityPressable } from '../../../components/controls/OpacityPressable';
import { createLineSchema } from '../../../domain/forms/textSchemas';
import { SPACING } from '../../../theme/tokens';
import { HIDDEN_TEXT, HiddenLabel } from '../lists/HiddenLabel';

const nameSchema = createLineSchema();

interface NameRowProps extends PropsWithChildren {
  name: string;
  subtitle?: string;
  isHidden: boolean;
  isExpanded?: boolean;
  /** Decoration inside the row's touch target. */
  trailing?: ReactNode;
  onPress: () => void;
}

/** A skill or hobby. `children` are the controls at its right. An imported name that is too long is flagged. */
export function NameRow({
  name,
  subtitle,
  isHidden,
  isExpanded,
  trailing,
  onPress,
  children,
}: NameRowProps): ReactNode {
  const errorMessage = nameSchema.safeParse(name).error?.issues[0]?.message;
  return (
    <View style={styles.row}>
      <OpacityPressable
        role="button"
        aria-label={name}
        aria-expanded={isExpanded}
        accessibilityHint={compact([subtitle, isHidden && HIDDEN_TEXT, errorMessage]).join(', ')}
        onPress={onPress}
        style={styles.button}
      >
        <View style={styles.text}>
          <AppText variant="titleSmall" color={isHidden ? 'onSurfaceVariant' : 'onSurface'} numberOfLines={3}>
            {name}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="bodySmall" color="onSurfaceVariant" numberOfLines={2}>
              {subtitle}
            </AppText>
          )}
          {errorMessage !== undefined && (
            <AppText variant="labelMedium" color="error">
              {errorMessage}
            </AppText>
          )}
          {isHidden && <HiddenLabel />}
        </View>
        {trailing}
      </OpacityPressable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  button: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1, gap: 2 },
});
