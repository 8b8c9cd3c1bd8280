import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { clamp } from 'es-toolkit';
import { useThemeColors } from '../../theme/themes';
import { RADIUS } from '../../theme/tokens';

// The height that an empty state's header, text, buttons and tab bar need.
const RESERVED_HEIGHT = 500;
const MIN_DIAMETER = 140;
const MAX_DIAMETER = 300;

/** The tinted circle behind an empty state's pages. It shrinks on short screens and passes on its diameter. */
export function IllustrationCircle({ children }: { children: (diameter: number) => ReactNode }): ReactNode {
  const colors = useThemeColors();
  const { width, height } = useWindowDimensions();
  const diameter = clamp(Math.min(height - RESERVED_HEIGHT, width * 0.77), MIN_DIAMETER, MAX_DIAMETER);
  return (
    <View style={[styles.circle, { width: diameter, height: diameter, backgroundColor: colors.primaryContainer }]}>
      {children(diameter)}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
});
