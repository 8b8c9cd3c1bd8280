import { formatCount } from '../../domain/formatCount';
import { useCoverLetterStore } from '../../store/coverLetterStore';
import { useResumeStore } from '../../store/resumeStore';

/** Returns labels such as "3 resumes" and "1 cover letter". */
export function useDocumentCounts(): { resumesLabel: string; coverLettersLabel: string } {
  return {
    resumesLabel: useResumeStore(({ resumeById }) => formatCount(Object.keys(resumeById).length, 'resume')),
    coverLettersLabel: useCoverLetterStore(({ coverLetters }) => formatCount(coverLetters.length, 'cover letter')),
  };
}
