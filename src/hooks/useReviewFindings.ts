import { useMemo } from 'react';
import type { Resume } from '../domain/resume/resumeSchema';
import { type ChecklistResult, runChecklist } from '../domain/review/runChecklist';

export function useReviewFindings(resume: Resume): ChecklistResult {
  return useMemo(() => runChecklist(resume, { exampleTexts: new Set(), hasShortSecondPage: null }), [resume]);
}
