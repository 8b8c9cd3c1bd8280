import { createContext, use } from 'react';
import type { Resume } from '../domain/resume/resumeSchema';

export const CurrentResumeContext = createContext<Resume | null>(null);

/** Returns the resume of the enclosing `/resume/[resumeId]` route. */
export function useCurrentResume(): Resume {
  const resume = use(CurrentResumeContext);
  if (!resume) throw new Error('useCurrentResume was called outside a /resume/[resumeId] route');
  return resume;
}
