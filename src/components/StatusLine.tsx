import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorToken } from '../theme/colors';
import { SPACING } from '../theme/tokens';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';

interface StatusLineProps {
  text: string;
  variant?: 'bodySmall' | 'labelMedium';
  color?: ColorToken;
  icon?: IconName;
  iconColor?: ColorToken;
  style?: StyleProp<ViewStyle>;
}

/** Small text after an optional icon. */
export function StatusLine({
  text,
  variant = 'bodySmall',
  color = 'onSurfaceVariant',
  icon,
  iconColor = color,
  style,
}: StatusLineProps): ReactNode {
  return (
    <View style={[styles.row, style]}>
      {icon && <AppIcon name={icon} size={16} color={iconColor} />}
      <AppText variant={variant} color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flex: 1 },
});
