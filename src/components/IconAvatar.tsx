import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorToken } from '../theme/colors';
import { useThemeColors } from '../theme/themes';
import { RADIUS } from '../theme/tokens';
import { AppIcon, type IconName } from './AppIcon';

const COLORS_BY_TONE = {
  primary: { background: 'primaryContainer', foreground: 'primary' },
  neutral: { background: 'surfaceVariant', foreground: 'onSurfaceVariant' },
  success: { background: 'successContainer', foreground: 'onSuccessContainer' },
  warning: { background: 'warningContainer', foreground: 'warning' },
  error: { background: 'errorContainer', foreground: 'error' },
  errorOnContainer: { background: 'surface', foreground: 'error' },
} satisfies Record<string, { background: ColorToken; foreground: ColorToken }>;

export type AvatarTone = keyof typeof COLORS_BY_TONE;

interface IconAvatarProps {
  icon: IconName;
  tone?: AvatarTone;
  size?: number;
}

export function IconAvatar({ icon, tone = 'primary', size = 40 }: IconAvatarProps): ReactNode {
  const colors = useThemeColors();
  const { background, foreground } = COLORS_BY_TONE[tone];
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: colors[background] }]}>
      <AppIcon name={icon} size={Math.round(size * 0.54)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
});
