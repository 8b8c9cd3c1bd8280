import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import type { ColorToken } from '../../theme/colors';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';

interface ListRowProps {
  title: string;
  titleColor?: ColorToken;
  subtitle?: string;
  leading?: ReactNode;
  /** Decoration such as a chevron. It is part of the row's touch target. */
  trailing?: ReactNode;
  role?: 'button' | 'radio' | 'checkbox';
  isChecked?: boolean;
  /** Aligns the row with a sheet's title. */
  isInSheet?: boolean;
  /** Without it the row is static. */
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  role = 'button',
  isChecked,
  isInSheet,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <View style={[styles.row, isInSheet && styles.sheetRow]}>
      {leading}
      <View style={styles.text}>
        <AppText variant="titleSmall" color={titleColor}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </View>
  );

  if (!onPress) return content;
  return (
    <TouchableRipple
      role={role}
      aria-label={title}
      accessibilityHint={subtitle}
      aria-checked={isChecked}
      onPress={() => onPress()}
    >
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  sheetRow: { paddingHorizontal: SPACING.xxl },
  text: { flex: 1, gap: 2 },
});
