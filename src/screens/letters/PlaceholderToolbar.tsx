import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, type LayoutChangeEvent } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { AppText } from '../../components/AppText';
import { AppChip } from '../../components/controls/AppChip';
import { KeyboardActionBar } from '../../components/layout/KeyboardActionBar';
import { OverlineLabel } from '../../components/OverlineLabel';
import { PLACEHOLDER_NAMES } from '../../domain/coverLetter/placeholders';
import { useIsLargeFontScale } from '../../hooks/useIsLargeFontScale';
import { SPACING } from '../../theme/tokens';

interface PlaceholderToolbarProps {
  onInsert: (placeholder: string) => void;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** The placeholder chips, at the bottom of the screen or on top of the keyboard. */
export function PlaceholderToolbar({ onInsert, onLayout }: PlaceholderToolbarProps): ReactNode {
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const hasCaptions = !useIsLargeFontScale();

  return (
    <KeyboardActionBar onLayout={onLayout} style={styles.bar}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {hasCaptions && <OverlineLabel label="Insert" />}
        {PLACEHOLDER_NAMES.map((name) => (
          <AppChip
            key={name}
            icon="plus"
            label={`{${name}}`}
            accessibilityLabel={`Insert {${name}}`}
            onPress={() => onInsert(`{${name}}`)}
          />
        ))}
      </ScrollView>
      {hasCaptions && !isKeyboardVisible && (
        <AppText variant="bodySmall" color="onSurfaceVariant" style={styles.hint}>
          Filled in when you send the letter
        </AppText>
      )}
    </KeyboardActionBar>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 0, paddingHorizontal: 0, paddingVertical: SPACING.xs },
  chips: { alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  hint: { paddingHorizontal: SPACING.xl, paddingBottom: SPACING.sm },
});
