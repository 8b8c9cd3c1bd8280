import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppIcon } from '../../components/AppIcon';
import { OpacityPressable } from '../../components/controls/OpacityPressable';
import type { PlaceholderValues } from '../../domain/coverLetter/placeholders';
import { useThemeColors } from '../../theme/themes';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '../../theme/tokens';
import { PlaceholderText } from '../letters/PlaceholderText';

const COLLAPSED_LINE_COUNT = 4;

interface LetterExcerptProps {
  body: string;
  values: PlaceholderValues;
}

/** The start of the letter as it will be sent. A tap shows all of it. */
export function LetterExcerpt({ body, values }: LetterExcerptProps): ReactNode {
  const colors = useThemeColors();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <OpacityPressable
      role="button"
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={[styles.excerpt, { backgroundColor: colors.elevation.level1 }]}
    >
      <PlaceholderText
        text={isExpanded ? body : body.replaceAll('\n\n', '\n')}
        values={values}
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
