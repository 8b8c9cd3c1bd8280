import { keyBy } from 'es-toolkit';
import type { CoverLetter } from '../domain/coverLetter/coverLetterSchema';
import type { Resume } from '../domain/resume/resumeSchema';
import type { Settings } from '../domain/settings';
import { deleteImages, writeResumeImages } from '../services/images/imageFiles';
import { listAddedDocuments } from '../services/imports/planImport';
import type { Services } from '../services/Services';
import { listImagePaths } from '../services/storage/imagePaths';
import { removeDraft, saveDraft } from './draftStore';
import { IMPORT_JOURNAL_ID, undoImport, type ImportJournal } from './importJournal';
import { getLibrary, setLibrary } from './libraryState';
import type { PendingImport } from './pendingImportStore';
import { flushPendingWrites, getLibraryWriter } from './persistence';
import { addResume } from './resumeStore';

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

function addToLibrary(resumes: Resume[], coverLetters: CoverLetter[], settings: Settings | null): void {
  const library = getLibrary();
  setLibrary({
    ...library,
    resumeById: { ...library.resumeById, ...keyBy(resumes, ({ id }) => id) },
    coverLetters: coverLetters.length > 0 ? [...library.coverLetters, ...coverLetters] : library.coverLetters,
    settings: settings ?? library.settings,
  });
}

/** Adds the planned documents to the library and stores them. When any write fails, undoes all of it and rejects. */
export async function applyImport(services: ImportServices, pendingImport: PendingImport): Promise<void> {
  const { plan } = pendingImport;
  const resumes = await storeImportedImages(services, pendingImport);
  const coverLetters = listAddedDocuments(plan.coverLetters);
  const journal: ImportJournal = {
    resumeIds: resumes.map(({ id }) => id),
    coverLetterIds: coverLetters.map(({ id }) => id),
    replacedSettings: plan.settings && getLibrary().settings,
  };
  try {
    saveDraft(IMPORT_JOURNAL_ID, journal);
    await getLibraryWriter().flushWrites();
    addToLibrary(resumes, coverLetters, plan.settings);
    removeDraft(IMPORT_JOURNAL_ID);
    await getLibraryWriter().flushWrites();
  } catch (error) {
    // If the journal write failed, the resumes are not in the library yet, and only removing them deletes their images.
    resumes.forEach(addResume);
    undoImport(journal);
    throw error;
  } finally {
    await flushPendingWrites();
  }
}
