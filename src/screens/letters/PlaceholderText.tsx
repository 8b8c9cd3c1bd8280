import type { ReactNode } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { AppText } from '../../components/AppText';
import { splitAtPlaceholders, type PlaceholderValues } from '../../domain/coverLetter/placeholders';
import { TYPE_SCALE } from '../../theme/typography';

interface PlaceholderTextProps extends Pick<TextProps, 'numberOfLines' | 'style'> {
  text: string;
  values: PlaceholderValues;
}

/** A read-only excerpt whose placeholders are tinted, and filled where they have a value. */
export function PlaceholderText({ text, values, ...textProps }: PlaceholderTextProps): ReactNode {
  return (
    <AppText {...textProps}>
      {splitAtPlaceholders(text, values).map((segment, index) =>
        segment.placeholderName ? (
          <AppText key={index} color="primary" style={styles.placeholder}>
            {segment.text}
          </AppText>
        ) : (
          segment.text
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  placeholder: { fontFamily: TYPE_SCALE.labelLarge.fontFamily },
});
