import type { ReactNode } from 'react';
import type { Resume } from '../../domain/resume/resumeSchema';
import { getCompletion } from '../../domain/resume/sectionContent';
import { CompletionBar } from '../CompletionBar';

export function ResumeCompletionBar({ resume }: { resume: Resume }): ReactNode {
  const { completedCount, sectionCount } = getCompletion(resume);
  const label = completedCount === sectionCount ? 'Complete' : `${completedCount} of ${sectionCount} sections`;
  return <CompletionBar label={label} progress={completedCount / sectionCount} />;
}
