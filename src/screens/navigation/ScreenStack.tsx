import { Stack } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useThemeColors } from '../../theme/themes';
import { RenderErrorBoundary } from '../errors/RenderErrorBoundary';

/** A native stack whose screens draw their own headers. */
export const ScreenStack = memo(function ScreenStack(): ReactNode {
  const colors = useThemeColors();
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <Stack
      screenLayout={({ children }) => <RenderErrorBoundary>{children}</RenderErrorBoundary>}
      screenOptions={{ headerShown: false, animation, contentStyle: { backgroundColor: colors.background } }}
    />
  );
});
