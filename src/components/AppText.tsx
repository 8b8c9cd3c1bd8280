import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColorToken } from '../theme/colors';
import { useThemeColors } from '../theme/themes';
import { TYPE_SCALE } from '../theme/typography';

interface AppTextProps extends TextProps {
  variant?: `${keyof typeof TYPE_SCALE}`;
  color?: ColorToken;
}

export function AppText({ variant = 'bodyMedium', color = 'onSurface', style, ...textProps }: AppTextProps): ReactNode {
  const colors = useThemeColors();
  return <Text {...textProps} style={[TYPE_SCALE[variant], { color: colors[color] }, style]} />;
}
