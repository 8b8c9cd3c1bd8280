import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { AppButton } from '../../components/controls/AppButton';
import { LabeledGroup } from '../../components/LabeledGroup';
import { AVATAR_ROW_INSET } from '../../components/lists/RowDivider';
import { OutlinedCard } from '../../components/OutlinedCard';
import { SPACING } from '../../theme/tokens';

const COLLAPSED_ROW_COUNT = 3;

export function PassedChecks({ labels, isCollapsible }: { labels: string[]; isCollapsible: boolean }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (labels.length === 0) return null;
  // The button takes a row itself, so hiding a single check would save no space.
  const hasToggle = isCollapsible && labels.length > COLLAPSED_ROW_COUNT + 1;
  const visibleLabels = hasToggle && !isExpanded ? labels.slice(0, COLLAPSED_ROW_COUNT) : labels;

  return (
    <LabeledGroup label="Passed" hint={String(labels.length)}>
      <OutlinedCard style={styles.card}>
        {visibleLabels.map((label) => (
          <View key={label} style={styles.row}>
            <View style={styles.icon}>
              <AppIcon name="check-circle" size={20} color="secondary" />
            </View>
            <AppText style={styles.label}>{label}</AppText>
          </View>
        ))}
        {hasToggle && (
          <AppButton
            variant="text"
            label={isExpanded ? 'Show fewer' : `Show all ${labels.length}`}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.toggle}
          />
        )}
      </OutlinedCard>
    </LabeledGroup>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 6 },
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 10, paddingRight: SPACING.lg },
  icon: { width: AVATAR_ROW_INSET, alignItems: 'center' },
  label: { flex: 1 },
  toggle: { alignSelf: 'flex-start', marginLeft: AVATAR_ROW_INSET - SPACING.md },
});
