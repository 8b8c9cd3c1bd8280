import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import type { ColorToken } from '../theme/colors';
import { useThemeColors } from '../theme/themes';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface AppIconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** A decorative icon. The control or text beside it carries the label. */
export function AppIcon({ name, size = 24, color = 'onSurfaceVariant' }: AppIconProps): ReactNode {
  const colors = useThemeColors();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
