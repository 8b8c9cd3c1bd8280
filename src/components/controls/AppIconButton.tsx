import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import type { ColorToken } from '../../theme/colors';
import { useThemeColors } from '../../theme/themes';
import { MIN_TOUCH_TARGET, RADIUS } from '../../theme/tokens';
import { AppIcon, type IconName } from '../AppIcon';

interface AppIconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorToken;
  fillColor?: ColorToken;
  /** When set, the button has the switch role and this state. */
  isChecked?: boolean;
  isDisabled?: boolean;
}

export function AppIconButton({
  icon,
  label,
  onPress,
  color,
  fillColor,
  isChecked,
  isDisabled,
}: AppIconButtonProps): ReactNode {
  const colors = useThemeColors();
  return (
    <TouchableRipple
      borderless
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, fillColor && { backgroundColor: colors[fillColor] }]}
    >
      <AppIcon name={icon} color={isDisabled ? 'outline' : color} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
});
