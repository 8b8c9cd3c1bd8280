import type { CreationContext } from '../../domain/creationContext';
import { MAX_LENGTH } from '../../domain/limits';
import { createResume } from '../../domain/resume/createResume';
import type { Resume } from '../../domain/resume/resumeSchema';
import { insertSectionIds } from '../../domain/resume/sectionOperations';
import type { TemplateDefaults } from '../../domain/resume/templateDefaults';
import type { Settings } from '../../domain/settings';
import { ImportError } from '../ImportError';
import type { ImportNote } from './importNotes';
import { applyMeta } from './read/applyMeta';
import { FieldReader } from './read/FieldReader';
import { isEmptyValue, isJsonObject } from './jsonValues';
import { NoteCollector } from './read/NoteCollector';
import { readCustomSections } from './read/readCustomSections';
import { readListSections } from './read/readListSections';
import { readPersonal } from './read/readPersonal';
import { reportExceededLimits } from './read/reportExceededLimits';

// Android cannot read back a storage row of more than about 2 MB.
const MAX_RESUME_BYTES = 1.5 * 1024 * 1024;

export interface JsonResumeImport {
  resume: Resume;
  /** Everything in the file that `resume` omits, changes, or holds beyond the limits of the forms. */
  notes: ImportNote[];
}

/** Converts parsed JSON Resume to a new resume. Throws `ImportError` when `json` is not a resume or is too large. */
export function importJsonResume(
  json: unknown,
  template: TemplateDefaults,
  settings: Settings,
  creationContext: CreationContext,
): JsonResumeImport {
  const notes = new NoteCollector();
  const root = new FieldReader(isJsonObject(json) ? json : {}, 'the resume', notes);
  const personal = readPersonal(root);
  const listSections = readListSections(root, creationContext.createId);
  const keyedSections = readCustomSections(root, creationContext.createId);
  const customSections = keyedSections.map(({ section }) => section);
  if (Object.values({ ...personal, ...listSections, customSections }).every(isEmptyValue)) {
    throw new ImportError('This file is not a JSON Resume: it has no name, jobs, education or other resume content.');
  }

  const emptyResume = createResume(getTitle(personal.fullName), template, settings, creationContext);
  const sectionOrder = insertSectionIds(
    emptyResume.sectionOrder,
    customSections.map(({ id }) => id),
  );
  const content = { personal, ...listSections, customSections, sectionOrder };
  const resume = applyMeta({ ...emptyResume, ...content }, root, keyedSections);
  if (new TextEncoder().encode(JSON.stringify(resume)).length > MAX_RESUME_BYTES) {
    throw new ImportError('This file holds hundreds of pages of text, too much for one resume.');
  }
  root.reportUnreadFields();
  reportExceededLimits(resume, notes);
  return { resume, notes: notes.getNotes() };
}

function getTitle(fullName: string): string {
  return fullName !== '' && fullName.length <= MAX_LENGTH.title ? fullName : 'Imported resume';
}
