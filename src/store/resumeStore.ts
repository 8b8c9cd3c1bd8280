import { omit } from 'es-toolkit';
import { produce } from 'immer';
import { create } from 'zustand';
import type { Resume } from '../domain/resume/resumeSchema';
import { removeDraftsOfOwner } from './draftStore';

interface ResumeState {
  resumeById: Record<string, Resume>;
}

/** Either mutates `resume`, which is an immer draft, or returns its replacement. */
export type ResumeUpdater = (resume: Resume) => Resume | void;

export const useResumeStore = create<ResumeState>(() => ({ resumeById: {} }));

export function addResume(resume: Resume): void {
  useResumeStore.setState(({ resumeById }) => ({ resumeById: { ...resumeById, [resume.id]: resume } }));
}

/** Applies `updater` and sets `updatedAt`. Does nothing when the resume was deleted or nothing changed. */
export function updateResume(resumeId: string, updater: ResumeUpdater): void {
  const resume = useResumeStore.getState().resumeById[resumeId];
  if (!resume) return;
  const updatedResume = produce(resume, updater);
  if (updatedResume !== resume) addResume({ ...updatedResume, updatedAt: new Date().toISOString() });
}

export function removeResume(resumeId: string): void {
  useResumeStore.setState(({ resumeById }) => ({ resumeById: omit(resumeById, [resumeId]) }));
  removeDraftsOfOwner(resumeId);
}
