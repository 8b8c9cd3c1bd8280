import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../components/AppIcon';
import { AppButton } from '../../components/controls/AppButton';
import { IconAvatar } from '../../components/IconAvatar';
import { ListRow } from '../../components/lists/ListRow';
import { getSectionLabels } from '../../components/resume/sectionLabels';
import type { Resume } from '../../domain/resume/resumeSchema';
import type { Finding, FixTarget } from '../../domain/review/finding';
import { useIsLargeFontScale } from '../../hooks/useIsLargeFontScale';
import { SPACING } from '../../theme/tokens';
import { getFixHref } from './getFixHref';

function getTargetIcon(resume: Resume, target: FixTarget): IconName {
  if (target.kind === 'style') return 'file-multiple-outline';
  if (target.fieldName?.startsWith('details.')) return 'format-list-bulleted';
  return getSectionLabels(resume, target.sectionId).icon;
}

export function FindingRow({ resume, finding }: { resume: Resume; finding: Finding }): ReactNode {
  const { title, message, target } = finding;
  const isStacked = useIsLargeFontScale();
  const fixButton = (
    <AppButton
      variant="tonal"
      isCompact={!isStacked}
      label="Fix"
      accessibilityLabel={`Fix: ${title}. ${message}`}
      onPress={() => router.navigate(getFixHref(resume.id, target))}
      style={isStacked && styles.stackedButton}
    />
  );

  return (
    <View style={styles.row}>
      <ListRow
        title={title}
        subtitle={message}
        leading={<IconAvatar tone="warning" icon={getTargetIcon(resume, target)} />}
        trailing={!isStacked && fixButton}
      />
      {isStacked && fixButton}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 6 },
  stackedButton: { alignSelf: 'flex-end', marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
});
