import { buildCopyTitle } from '../../domain/buildCopyTitle';
import type { Resume } from '../../domain/resume/resumeSchema';
import { getCreationContext } from '../../services/getCreationContext';
import { copyResumeImages } from '../../services/images/imageFiles';
import type { Services } from '../../services/Services';
import { describeWriteFailure } from '../../services/storage/describeWriteFailure';
import { addResume, useResumeStore } from '../../store/resumeStore';
import { showSnackbar } from '../../store/snackbarStore';

/** Adds a copy of `resume` with its own image files, and reports the outcome in a snackbar. */
export async function duplicateResume(services: Services, resume: Resume): Promise<void> {
  try {
    const copy = await copyResumeImages(services, resume);
    const { createId, now } = getCreationContext();
    const existingTitles = Object.values(useResumeStore.getState().resumeById).map(({ title }) => title);
    const title = buildCopyTitle(resume.title, existingTitles);
    addResume({ ...copy, id: createId(), title, createdAt: now.toISOString(), updatedAt: now.toISOString() });
    showSnackbar(`“${title}” added to your resumes`);
  } catch (error) {
    showSnackbar(describeWriteFailure(error, 'duplicate the resume'));
  }
}
