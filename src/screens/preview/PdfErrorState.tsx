import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppIcon } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { AppButton } from '../../components/controls/AppButton';
import { PageFrame } from '../../components/pages/PageFrame';
import { PageSkeleton } from '../../components/pages/PageSkeleton';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsLargeFontScale } from '../../hooks/useIsLargeFontScale';
import { useThemeColors } from '../../theme/themes';
import { RADIUS, SPACING } from '../../theme/tokens';
import { describePdfFailure } from './describePdfFailure';
import { usePreviewBackdrop } from './usePreviewBackdrop';

interface PdfErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function PdfErrorState({ error, onRetry }: PdfErrorStateProps): ReactNode {
  const colors = useThemeColors();
  const backdrop = usePreviewBackdrop();
  const hasIllustration = !useIsLargeFontScale();
  const message = describePdfFailure(error);
  useAnnouncement(message);

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {hasIllustration && (
        <View style={styles.illustration}>
          <PageFrame width={160}>
            <PageSkeleton />
          </PageFrame>
          <View style={[styles.badge, { backgroundColor: colors.error, borderColor: colors[backdrop] }]}>
            <AppIcon name="exclamation-thick" color="onError" />
          </View>
        </View>
      )}
      <AppText role="alert" variant="titleLarge" style={styles.centered}>
        {message}
      </AppText>
      <AppText variant="bodyLarge" color="onSurfaceVariant" style={styles.centered}>
        Everything you wrote is still here.
      </AppText>
      <AppButton icon="refresh" label="Try again" onPress={onRetry} style={styles.button} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm, padding: SPACING.xxl },
  illustration: { marginBottom: SPACING.xxl },
  badge: {
    position: 'absolute',
    right: -20,
    bottom: -16,
    padding: SPACING.md,
    borderWidth: 4,
    borderRadius: RADIUS.full,
  },
  centered: { textAlign: 'center' },
  button: { marginTop: SPACING.lg },
});
