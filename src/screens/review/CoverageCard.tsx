import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { AppButton } from '../../components/controls/AppButton';
import { RowDivider } from '../../components/lists/RowDivider';
import { OutlinedCard } from '../../components/OutlinedCard';
import { OverlineLabel } from '../../components/OverlineLabel';
import { formatCount } from '../../domain/formatCount';
import { useIsLargeFontScale } from '../../hooks/useIsLargeFontScale';
import { SPACING } from '../../theme/tokens';
import { CoverageRing } from './CoverageRing';

interface CoverageCardProps {
  matchedCount: number;
  keywordCount: number;
  adText: string;
  onEdit: () => void;
}

// An ad pasted as one paragraph has no short first line, and a screen reader would read all of it.
const AD_TITLE_PATTERN = /[^\s#*].{0,59}/;

function getCoverageLabel(percent: number): string {
  if (percent >= 85) return 'Strong match';
  if (percent >= 60) return 'Good match';
  return percent >= 30 ? 'Partial match' : 'Low match';
}

export function CoverageCard({ matchedCount, keywordCount, adText, onEdit }: CoverageCardProps): ReactNode {
  const isStacked = useIsLargeFontScale();
  const percent = Math.round((100 * matchedCount) / keywordCount);

  return (
    <OutlinedCard>
      <View style={[styles.summary, !isStacked && styles.row]}>
        <CoverageRing percent={percent} />
        <View style={[styles.summaryText, !isStacked && styles.fill]}>
          <OverlineLabel label="Keyword coverage" style={styles.overline} />
          <AppText variant="titleLarge">{getCoverageLabel(percent)}</AppText>
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {`Your resume has ${matchedCount} of the ${formatCount(keywordCount, 'keyword')} in this ad.`}
          </AppText>
        </View>
      </View>
      <RowDivider inset={0} />
      <View style={[styles.row, styles.ad]}>
        <AppIcon name="text-box-outline" size={20} />
        <AppText numberOfLines={1} style={styles.fill}>
          {AD_TITLE_PATTERN.exec(adText)?.[0]}
        </AppText>
        <AppButton variant="text" label="Edit" accessibilityLabel="Edit job ad" onPress={onEdit} />
      </View>
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  summary: { gap: SPACING.lg, padding: SPACING.lg },
  summaryText: { gap: 2 },
  overline: { paddingHorizontal: 0 },
  ad: { gap: 10, paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
});
