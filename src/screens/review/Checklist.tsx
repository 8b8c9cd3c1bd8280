import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { AppButton } from '../../components/controls/AppButton';
import { LabeledGroup } from '../../components/LabeledGroup';
import { RowDivider } from '../../components/lists/RowDivider';
import { OutlinedCard } from '../../components/OutlinedCard';
import type { Resume } from '../../domain/resume/resumeSchema';
import { useReviewFindings } from '../../hooks/useReviewFindings';
import { ChecklistSummaryCard } from './ChecklistSummaryCard';
import { FindingRow } from './FindingRow';
import { PassedChecks } from './PassedChecks';

export function Checklist({ resume }: { resume: Resume }): ReactNode {
  const result = useReviewFindings(resume);
  const { findings, passedLabels } = result;
  const isReady = findings.length === 0;

  return (
    <>
      <ChecklistSummaryCard resume={resume} result={result} />
      {isReady ? (
        <AppButton
          icon="file-eye-outline"
          label="Preview and send"
          onPress={() => router.navigate(`/resume/${resume.id}/preview`)}
        />
      ) : (
        <LabeledGroup label="To fix" hint={String(findings.length)}>
          <OutlinedCard>
            {findings.map((finding, index) => (
              <Fragment key={index}>
                {index > 0 && <RowDivider />}
                <FindingRow resume={resume} finding={finding} />
              </Fragment>
            ))}
          </OutlinedCard>
        </LabeledGroup>
      )}
      <PassedChecks labels={passedLabels} isCollapsible={!isReady} />
    </>
  );
}
