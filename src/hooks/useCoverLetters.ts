import { orderBy } from 'es-toolkit';
import type { CoverLetter } from '../domain/coverLetter/coverLetterSchema';
import { useCoverLetterStore } from '../store/coverLetterStore';

/** Returns the saved letters, most recently edited first. */
export function useCoverLetters(): CoverLetter[] {
  const coverLetters = useCoverLetterStore((state) => state.coverLetters);
  return orderBy(coverLetters, ['updatedAt'], ['desc']);
}
