import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ChipRow } from '../../components/controls/ChipRow';
import { OutlinedCard } from '../../components/OutlinedCard';
import { formatCount } from '../../domain/formatCount';
import { useThemeColors } from '../../theme/themes';
import { RADIUS, SPACING } from '../../theme/tokens';

const BADGE_COLORS_BY_TONE = {
  success: { fill: 'successContainer', text: 'onSuccessContainer' },
  warning: { fill: 'warningContainer', text: 'warning' },
} as const;

interface KeywordCardProps extends PropsWithChildren {
  title: string;
  tone: keyof typeof BADGE_COLORS_BY_TONE;
  count: number;
  hint?: string;
}

/** A titled group of keywords. `children` are its chips. */
export function KeywordCard({ title, tone, count, hint, children }: KeywordCardProps): ReactNode {
  const colors = useThemeColors();
  const badgeColors = BADGE_COLORS_BY_TONE[tone];
  return (
    <OutlinedCard style={styles.card}>
      <View accessible role="heading" aria-label={`${title}, ${formatCount(count, 'keyword')}`} style={styles.header}>
        <AppText variant="titleMedium">{title}</AppText>
        <View style={[styles.badge, { backgroundColor: colors[badgeColors.fill] }]}>
          <AppText variant="labelMedium" color={badgeColors.text}>
            {count}
          </AppText>
        </View>
      </View>
      {hint !== undefined && (
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {hint}
        </AppText>
      )}
      <ChipRow>{children}</ChipRow>
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.lg, paddingBottom: 10 },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  badge: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs, borderRadius: RADIUS.badge },
});
