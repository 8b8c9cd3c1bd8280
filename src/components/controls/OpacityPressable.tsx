import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface OpacityPressableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** Press feedback for controls that are drawn smaller than their touch target, where a ripple would overflow. */
export function OpacityPressable({ style, ...pressableProps }: OpacityPressableProps): ReactNode {
  return <Pressable {...pressableProps} style={({ pressed }) => [style, pressed && styles.pressed]} />;
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
});
