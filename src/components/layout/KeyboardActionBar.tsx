import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomActionBar } from './BottomActionBar';

/** A `BottomActionBar` that stays on top of the keyboard. */
export function KeyboardActionBar(viewProps: ViewProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    // The offset moves the bar's bottom inset behind the keyboard.
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <BottomActionBar {...viewProps} />
    </KeyboardStickyView>
  );
}
