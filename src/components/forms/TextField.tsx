import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from 'react-native-paper';
import { hasLineBreak } from '../../domain/text/normalizeText';
import { SPACING } from '../../theme/tokens';
import { TYPE_SCALE } from '../../theme/typography';
import { FieldFooter } from './FieldFooter';
import { FIELD_HEIGHT, FieldOutline } from './FieldOutline';
import { isNearLimit } from './isNearLimit';

const LINE_HEIGHT = 22;

export interface TextFieldProps extends Omit<TextInputProps, 'maxLength' | 'style'> {
  ref?: Ref<TextInput>;
  label: string;
  value: string;
  isRequired?: boolean;
  helperText?: string;
  errorMessage?: string;
  /** Shown in the counter. Longer text is never cut. */
  characterLimit?: number;
  /** A multiline field always has a counter; a single-line field otherwise shows it only near the limit. */
  isCounterAlwaysVisible?: boolean;
  /** The initial height of a multiline field. */
  minLineCount?: number;
  /** Called instead of `onChangeText` when the new text has a line break, as after pasting a list. */
  onLineBreak?: (text: string) => void;
  /** The height at which a multiline field stops growing and scrolls its own text. */
  maxLineCount?: number;
}

function getFieldHeight(lineCount: number): number {
  return FIELD_HEIGHT + (lineCount - 1) * LINE_HEIGHT;
}

export function TextField({
  label,
  isRequired,
  helperText,
  errorMessage,
  characterLimit,
  isCounterAlwaysVisible,
  minLineCount = 1,
  maxLineCount,
  onChangeText,
  onLineBreak,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, dark: isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { length } = inputProps.value;
  const hasCounter =
    characterLimit !== undefined &&
    (isCounterAlwaysVisible || inputProps.multiline || isNearLimit(length, characterLimit));
  const minHeight = getFieldHeight(minLineCount);
  const maxHeight = maxLineCount && getFieldHeight(maxLineCount);

  return (
    <View>
      <FieldOutline
        label={isRequired ? `${label} *` : label}
        isFocused={isFocused}
        hasError={errorMessage !== undefined}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={errorMessage ?? (isRequired ? 'Required' : helperText)}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          // A multiline field grows, so that the enclosing view does the scrolling.
          scrollEnabled={!inputProps.multiline || maxLineCount !== undefined}
          {...inputProps}
          onChangeText={(text) => (onLineBreak && hasLineBreak(text) ? onLineBreak(text) : onChangeText?.(text))}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            maxLineCount !== undefined && styles.scrollingInput,
            { minHeight, maxHeight, color: colors.onSurface },
          ]}
        />
      </FieldOutline>
      <FieldFooter
        errorMessage={errorMessage}
        helperText={helperText}
        counter={hasCounter ? { length, limit: characterLimit } : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // No line height: iOS would shift a single line off center.
  input: {
    fontFamily: TYPE_SCALE.bodyLarge.fontFamily,
    fontSize: TYPE_SCALE.bodyLarge.fontSize,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  multilineInput: { lineHeight: LINE_HEIGHT, paddingTop: 17, paddingBottom: 17, textAlignVertical: 'top' },
  // Scrolled text passes through padding, so a margin keeps it clear of the label and the outline.
  scrollingInput: { marginVertical: 10, paddingTop: 7, paddingBottom: 7 },
});
