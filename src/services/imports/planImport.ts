import { isEqual } from 'es-toolkit';
import type { CoverLetter } from '../../domain/coverLetter/coverLetterSchema';
import { MAX_LENGTH } from '../../domain/limits';
import type { Resume } from '../../domain/resume/resumeSchema';
import type { Settings } from '../../domain/settings';
import { mapImagePaths } from '../storage/imagePaths';
import type { Library } from '../storage/library';
import { RESUME_KEY_PREFIX } from '../storage/storageKeys';
import type { ImportContent } from './readImportFile';
import { isValidId, repairResumeIds } from './repairResumeIds';

export interface PlannedDocument<Document = Resume | CoverLetter> {
  /** The document under the ID and title that it is added with. */
  document: Document;
  /** `otherVersion`: the library has a different document with that ID, so this one is added beside it. */
  status: 'new' | 'otherVersion' | 'duplicate';
}

export interface ImportPlan {
  resumes: PlannedDocument<Resume>[];
  coverLetters: PlannedDocument<CoverLetter>[];
  /** `null` keeps the current settings. */
  settings: Settings | null;
}

const OTHER_VERSION_SUFFIX = ' (imported)';

/** Ignores what an import changes: the ID, the title and the image paths. */
function isSameVersion(document: Resume | CoverLetter, otherDocument: Resume | CoverLetter): boolean {
  if (document.updatedAt !== otherDocument.updatedAt) return false;
  const [content, otherContent] = [document, otherDocument].map((version) => ({
    ...('personal' in version ? mapImagePaths(version, () => null) : version),
    id: '',
    title: '',
  }));
  return isEqual(content, otherContent);
}

function getOtherVersionTitle(title: string): string {
  const suffixedTitle = title + OTHER_VERSION_SUFFIX;
  return suffixedTitle.length <= MAX_LENGTH.title ? suffixedTitle : title;
}

function planDocuments<Document extends Resume | CoverLetter>(
  documents: Document[],
  libraryDocuments: Document[],
  reservedIds: string[],
  createId: () => string,
): PlannedDocument<Document>[] {
  const usedIds = new Set([...libraryDocuments.map(({ id }) => id), ...reservedIds]);
  return documents.map((document) => {
    const isIdUsed = usedIds.has(document.id);
    usedIds.add(document.id);
    if (!isIdUsed && isValidId(document.id)) return { document, status: 'new' };
    if (libraryDocuments.some((other) => isSameVersion(document, other))) return { document, status: 'duplicate' };
    if (!isIdUsed) return { document: { ...document, id: createId() }, status: 'new' };
    const title = getOtherVersionTitle(document.title);
    return { document: { ...document, id: createId(), title }, status: 'otherVersion' };
  });
}

/** Decides what `content` adds to `library`. Nothing is overwritten: settings apply only over `defaultSettings`. */
export function planImport(
  content: ImportContent,
  library: Library,
  defaultSettings: Settings,
  createId: () => string,
): ImportPlan {
  const resumes = content.resumes.map(repairResumeIds);
  const unreadableIds = library.unreadableDocuments.map(({ key }) => key.replace(RESUME_KEY_PREFIX, ''));
  const settings = content.backup?.settings ?? library.settings;
  const appliesSettings = isEqual(library.settings, defaultSettings) && !isEqual(library.settings, settings);
  return {
    resumes: planDocuments(resumes, Object.values(library.resumeById), unreadableIds, createId),
    coverLetters: planDocuments(content.coverLetters, library.coverLetters, [], createId),
    settings: appliesSettings ? settings : null,
  };
}

export function listAddedDocuments<Document>(plannedDocuments: PlannedDocument<Document>[]): Document[] {
  return plannedDocuments.filter(({ status }) => status !== 'duplicate').map(({ document }) => document);
}
