import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { AppIcon } from '../../components/AppIcon';
import { OpacityPressable } from '../../components/controls/OpacityPressable';
import { getAddressedLetterBody } from '../../domain/coverLetter/resolveEmail';
import { useCoverLetters } from '../../hooks/useCoverLetters';
import { useCurrentResume } from '../../hooks/useCurrentResume';
import { useThemeColors } from '../../theme/themes';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '../../theme/tokens';
import { PlaceholderText } from '../letters/PlaceholderText';
import type { EmailForm } from './EmailForm';

const COLLAPSED_LINE_COUNT = 4;

/** The start of the letter as it will be sent. A tap shows all of it. */
export function LetterExcerpt({ form }: { form: EmailForm }): ReactNode {
  const colors = useThemeColors();
  const [isExpanded, setIsExpanded] = useState(false);
  const resume = useCurrentResume();
  const coverLetters = useCoverLetters();
  // `useWatch` types every field as optional.
  const values = { ...form.getValues(), ...useWatch({ control: form.control }) };
  const body = getAddressedLetterBody(values, resume, coverLetters);
  if (!body) return null;

  return (
    <OpacityPressable
      role="button"
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={[styles.excerpt, { backgroundColor: colors.elevation.level1 }]}
    >
      <PlaceholderText
        text={isExpanded ? body : body.replaceAll('\n\n', '\n')}
        values={{ company: values.company.trim(), fullName: resume.personal.fullName }}
        numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}
        style={styles.text}
      />
      <AppIcon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} />
    </OpacityPressable>
  );
}

const styles = StyleSheet.create({
  excerpt: { minHeight: MIN_TOUCH_TARGET, flexDirection: 'row', padding: SPACING.md, borderRadius: RADIUS.input },
  text: { flex: 1, minWidth: 0 },
});
