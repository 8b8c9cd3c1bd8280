import { create } from 'zustand';
import type { CoverLetter } from '../domain/coverLetter/coverLetterSchema';
import { removeDraftsOfOwner } from './draftStore';

interface CoverLetterState {
  coverLetters: CoverLetter[];
}

export const useCoverLetterStore = create<CoverLetterState>(() => ({ coverLetters: [] }));

/** Puts `coverLetter` first in the list, replacing a letter with the same ID. */
export function saveCoverLetter(coverLetter: CoverLetter): void {
  useCoverLetterStore.setState(({ coverLetters }) => ({
    coverLetters: [coverLetter, ...coverLetters.filter(({ id }) => id !== coverLetter.id)],
  }));
}

export function removeCoverLetter(coverLetterId: string): void {
  useCoverLetterStore.setState(({ coverLetters }) => ({
    coverLetters: coverLetters.filter(({ id }) => id !== coverLetterId),
  }));
  removeDraftsOfOwner(coverLetterId);
}
