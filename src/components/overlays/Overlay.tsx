import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, type PropsWithChildren, type ReactNode } from 'react';
import { BackHandler, Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { create } from 'zustand';
import { useThemeColors } from '../../theme/themes';

export const OVERLAY_ENTER_DURATION_MS = 250;
export const OVERLAY_EXIT_DURATION_MS = 200;

const useOverlayStore = create(() => ({ overlayCount: 0 }));

function changeOverlayCount(difference: number): void {
  useOverlayStore.setState(({ overlayCount }) => ({ overlayCount: overlayCount + difference }));
}

/** Whether a sheet or dialog covers the screens, which must then be hidden from screen readers. */
export function useHasOverlay(): boolean {
  return useOverlayStore(({ overlayCount }) => overlayCount > 0);
}

interface OverlayProps extends PropsWithChildren {
  onClose: () => void;
  isBackdropVisible?: boolean;
}

/**
 * The modal layer of sheets and dialogs. A backdrop press, Android Back and the iOS escape gesture close it.
 * The portal renders `children` one commit late, so the state of a text input must live among them: given a late
 * `value`, `TextInput` reverts each keystroke, which moves the cursor and ends the keyboard's composition.
 */
export function Overlay({ onClose, isBackdropVisible = true, children }: OverlayProps): ReactNode {
  const colors = useThemeColors();
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  // A link can replace the screen beneath the overlay without unmounting it.
  const isScreenFocused = useIsFocused();
  useEffect(() => {
    if (!isScreenFocused) onClose();
  }, [isScreenFocused, onClose]);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    changeOverlayCount(1);
    return () => {
      subscription.remove();
      changeOverlayCount(-1);
    };
  }, []);

  return (
    <Portal>
      {/* A flattened view would not receive the escape gesture. */}
      <View collapsable={false} onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
        <Animated.View
          entering={FadeIn.duration(OVERLAY_ENTER_DURATION_MS)}
          exiting={FadeOut.duration(OVERLAY_EXIT_DURATION_MS)}
          style={[StyleSheet.absoluteFill, isBackdropVisible && { backgroundColor: colors.backdrop }]}
        >
          <Pressable role="button" aria-label="Dismiss" onPress={() => onClose()} style={StyleSheet.absoluteFill} />
        </Animated.View>
        {children}
      </View>
    </Portal>
  );
}
