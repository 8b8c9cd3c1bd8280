import { createContext, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef, type AnimatedRef } from 'react-native-reanimated';
import { SPACING } from '../../theme/tokens';

/** Lets a `ReorderList` scroll its enclosing view while an item is dragged. */
export const ScrollViewRefContext = createContext<AnimatedRef<Animated.ScrollView> | undefined>(undefined);

/** Scrolling content with the standard gutters. Screens with text fields below the fold use `FormScrollView`. */
export function ScreenScrollView({ children }: PropsWithChildren): ReactNode {
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      // The keyboard covers the end of the content without resizing the window.
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      <ScrollViewRefContext value={scrollViewRef}>{children}</ScrollViewRefContext>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg },
});
