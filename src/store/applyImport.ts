import { keyBy } from 'es-toolkit';
import type { Resume } from '../domain/resume/resumeSchema';
import { deleteImages, writeResumeImages } from '../services/images/imageFiles';
import { listAddedDocuments } from '../services/imports/planImport';
import type { Services } from '../services/Services';
import { listImagePaths } from '../services/storage/imagePaths';
import { removeCoverLetter } from './coverLetterStore';
import { getLibrary, setLibrary } from './libraryState';
import type { PendingImport } from './pendingImportStore';
import { flushPendingWrites, getLibraryWriter } from './persistence';
import { removeResume } from './resumeStore';
import { updateSettings } from './settingsStore';

type ImportServices = Pick<Services, 'documentFiles'>;

/** Returns the resumes to add, with their images stored under new names. A failure leaves no file behind. */
async function storeImportedImages(services: ImportServices, { content, plan }: PendingImport): Promise<Resume[]> {
  async function writeImage(sourcePath: string, destinationPath: string): Promise<boolean> {
    const image = content.imageByPath.get(sourcePath);
    if (image) await services.documentFiles.writeFile(destinationPath, image);
    return image !== undefined;
  }

  const resumes: Resume[] = [];
  try {
    for (const resume of listAddedDocuments(plan.resumes)) {
      resumes.push(await writeResumeImages(services, resume, writeImage));
    }
    return resumes;
  } catch (error) {
    await deleteImages(services, resumes.flatMap(listImagePaths));
    throw error;
  }
}

/** Adds the planned documents to the library and stores them. When any write fails, undoes all of it and rejects. */
export async function applyImport(services: ImportServices, pendingImport: PendingImport): Promise<void> {
  const { plan } = pendingImport;
  const resumes = await storeImportedImages(services, pendingImport);
  const coverLetters = listAddedDocuments(plan.coverLetters);
  const library = getLibrary();
  setLibrary({
    ...library,
    resumeById: { ...library.resumeById, ...keyBy(resumes, ({ id }) => id) },
    coverLetters: coverLetters.length > 0 ? [...library.coverLetters, ...coverLetters] : library.coverLetters,
    settings: plan.settings ?? library.settings,
  });
  try {
    await getLibraryWriter().flushWrites();
  } catch (error) {
    resumes.forEach(({ id }) => removeResume(id));
    coverLetters.forEach(({ id }) => removeCoverLetter(id));
    if (plan.settings) updateSettings(library.settings);
    throw error;
  } finally {
    await flushPendingWrites();
  }
}
