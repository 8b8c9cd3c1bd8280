import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsLargeFontScale } from '../hooks/useIsLargeFontScale';
import { MAX_HEADING_FONT_SCALE, SPACING } from '../theme/tokens';
import { AppText } from './AppText';

interface EmptyStateProps extends PropsWithChildren {
  notice?: ReactNode;
  illustration: ReactNode;
  title: string;
  text: string;
}

/** Fills a screen with an illustration and an explanation. `children` are its buttons. */
export function EmptyState({ notice, illustration, title, text, children }: EmptyStateProps): ReactNode {
  // At large font scales the text and buttons need the illustration's space.
  const hasIllustration = !useIsLargeFontScale();
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      {notice}
      {hasIllustration && (
        <View aria-hidden style={styles.illustration}>
          {illustration}
        </View>
      )}
      <AppText
        role="heading"
        variant="headlineSmall"
        maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
        style={styles.centered}
      >
        {title}
      </AppText>
      <AppText variant="bodyLarge" color="onSurfaceVariant" style={styles.centered}>
        {text}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xxl,
    paddingVertical: SPACING.lg,
  },
  illustration: { alignItems: 'center', marginBottom: SPACING.md },
  centered: { paddingHorizontal: SPACING.md, textAlign: 'center' },
  actions: { gap: SPACING.md, marginTop: SPACING.md },
});
