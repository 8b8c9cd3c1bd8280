import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { AppButton } from '../../components/controls/AppButton';
import { LabeledGroup } from '../../components/LabeledGroup';
import { DividedCard } from '../../components/lists/DividedCard';
import type { Resume } from '../../domain/resume/resumeSchema';
import { useMissingImages } from '../../hooks/useMissingImages';
import { useReviewFindings } from '../../hooks/useReviewFindings';
import { ChecklistSummaryCard } from './ChecklistSummaryCard';
import { FindingRow } from './FindingRow';
import { PassedChecks } from './PassedChecks';

export function Checklist({ resume }: { resume: Resume }): ReactNode {
  const result = useReviewFindings(resume, useMissingImages(resume));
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
          <DividedCard>
            {findings.map((finding, index) => (
              <FindingRow key={index} resume={resume} finding={finding} />
            ))}
          </DividedCard>
        </LabeledGroup>
      )}
      <PassedChecks labels={passedLabels} isCollapsible={!isReady} />
    </>
  );
}
