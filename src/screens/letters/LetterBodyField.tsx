import { useEffect, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { FieldFooter } from '../../components/forms/FieldFooter';
import { isNearLimit } from '../../components/forms/isNearLimit';
import { useFormField } from '../../components/forms/useFormField';
import type { FormOf } from '../../components/forms/useSchemaForm';
import { OutlinedCard } from '../../components/OutlinedCard';
import { OverlineLabel } from '../../components/OverlineLabel';
import { countWords } from '../../domain/countWords';
import type { letterFormSchema } from '../../domain/coverLetter/letterFormSchema';
import type { LetterStarter } from '../../domain/coverLetter/letterStarters';
import { formatCount } from '../../domain/formatCount';
import { MAX_LENGTH } from '../../domain/limits';
import { SPACING } from '../../theme/tokens';
import { TYPE_SCALE } from '../../theme/typography';
import { LetterStarterChips } from './LetterStarterChips';
import type { SelectionProps } from './useCursorInsertion';

interface LetterBodyFieldProps {
  form: FormOf<typeof letterFormSchema>;
  selectionProps: SelectionProps;
  onSelectStarter: (starter: LetterStarter) => void;
}

export function LetterBodyField({ form, selectionProps, onSelectStarter }: LetterBodyFieldProps): ReactNode {
  const { colors, dark: isDark } = useTheme();
  const { value, errorMessage, onChange, onBlur, containerRef, inputRef } = useFormField(form, 'body');
  const counter = { length: value.length, limit: MAX_LENGTH.letterBody };

  // Focusing only after an insertion has rendered keeps the input from reporting its earlier cursor.
  useEffect(() => {
    if (selectionProps.selection) inputRef.current?.focus();
  }, [selectionProps.selection, inputRef]);

  return (
    <View ref={containerRef} collapsable={false}>
      <OutlinedCard style={errorMessage !== undefined && { borderColor: colors.error }}>
        <OverlineLabel label="Letter" hint={formatCount(countWords(value), 'word')} style={styles.label} />
        <View style={styles.status}>
          <FieldFooter
            errorMessage={errorMessage}
            counter={isNearLimit(counter.length, counter.limit) ? counter : undefined}
          />
        </View>
        {value === '' && <LetterStarterChips onSelect={onSelectStarter} />}
        <TextInput
          {...selectionProps}
          ref={inputRef}
          multiline
          scrollEnabled={false}
          aria-label="Letter"
          accessibilityHint={errorMessage}
          value={value}
          placeholder="Or write your own letter here…"
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          onChangeText={onChange}
          onBlur={onBlur}
          style={[TYPE_SCALE.bodyLarge, styles.input, { color: colors.onSurface }]}
        />
      </OutlinedCard>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
  status: { paddingRight: SPACING.md },
  input: { minHeight: 300, padding: SPACING.lg, paddingTop: SPACING.md, textAlignVertical: 'top' },
});
