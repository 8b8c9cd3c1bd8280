import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { CompletionBar } from '../../components/CompletionBar';
import { OutlinedCard } from '../../components/OutlinedCard';
import { PageThumbnail } from '../../components/pages/PageThumbnail';
import { ThumbnailRow } from '../../components/pages/ThumbnailRow';
import type { Resume } from '../../domain/resume/resumeSchema';
import type { ChecklistResult } from '../../domain/review/runChecklist';
import { SPACING } from '../../theme/tokens';

const ALMOST_READY_FINDING_COUNT = 4;

function getReadinessLabel(findingCount: number, passedRatio: number): string {
  if (findingCount === 0) return 'Ready to send';
  return findingCount <= ALMOST_READY_FINDING_COUNT && passedRatio > 2 / 3 ? 'Almost ready' : 'Not ready yet';
}

export function ChecklistSummaryCard({ resume, result }: { resume: Resume; result: ChecklistResult }): ReactNode {
  const { findings, passedLabels, checkCount } = result;
  const passedRatio = passedLabels.length / checkCount;
  return (
    <OutlinedCard>
      <ThumbnailRow thumbnail={<PageThumbnail resume={resume} width={76} />}>
        <AppText role="heading" variant="titleLarge">
          {getReadinessLabel(findings.length, passedRatio)}
        </AppText>
        <AppText variant="bodySmall" color="onSurfaceVariant" style={styles.subtitle}>
          Checked on this phone
        </AppText>
        <CompletionBar
          tone="success"
          label={`${passedLabels.length} of ${checkCount} checks passed`}
          progress={passedRatio}
        />
      </ThumbnailRow>
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  subtitle: { flexGrow: 1, marginBottom: SPACING.sm },
});
