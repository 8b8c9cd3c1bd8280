import { createContext, useCallback, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { SPACING } from '../../theme/tokens';

// Keeps the focused field's bottom padding, error and counter above the keyboard.
const CARET_CLEARANCE = 56;

export const ScrollToFieldContext = createContext<((field: View) => void) | null>(null);

interface FormScrollViewProps extends PropsWithChildren {
  /** Height of a toolbar that sits on top of the keyboard. */
  keyboardToolbarHeight?: number;
}

/** Scrolling content that keeps the focused field above the keyboard. */
export function FormScrollView({ keyboardToolbarHeight = 0, children }: FormScrollViewProps): ReactNode {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  const scrollToField = useCallback((field: View) => {
    if (!contentRef.current) return;
    field.measureLayout(contentRef.current, (_x, y) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, y - SPACING.xxxl) }),
    );
  }, []);

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={CARET_CLEARANCE + keyboardToolbarHeight}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg },
});
