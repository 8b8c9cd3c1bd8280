import { uniq } from 'es-toolkit';
import { resumeSchema, type Resume } from '../../../domain/resume/resumeSchema';
import { MOVABLE_SECTION_KEYS, type MovableSectionId } from '../../../domain/resume/sectionIds';
import { presentationSchema, type Presentation } from '../presentationSchema';
import type { KeyedSection } from '../vocabulary';
import type { FieldReader } from './FieldReader';
import { getScalarText } from '../jsonValues';

// These describe the file or the tool that wrote it, so omitting them needs no note.
const FILE_METADATA_KEYS = ['canonical', 'version', 'lastModified', 'theme'];

/** Returns `resume` with the document language and the presentation that the file's `meta` states. */
export function applyMeta(resume: Resume, root: FieldReader, keyedSections: KeyedSection[]): Resume {
  const meta = root.readObject('meta', 'the resume’s settings');
  root.readLine('$schema');
  for (const key of FILE_METADATA_KEYS) meta.readLine(key);

  const documentLanguage = meta.readValue('language', (value) => {
    const languageCode = getScalarText(value)?.split(/[-_]/)[0]?.toLowerCase();
    return resumeSchema.shape.documentLanguage.safeParse(languageCode).data;
  });
  const presentation = meta.readValue('hireleaf', (value) => presentationSchema.safeParse(value).data);
  return {
    ...(presentation ? applyPresentation(resume, presentation, keyedSections) : resume),
    documentLanguage: documentLanguage ?? resume.documentLanguage,
  };
}

function applyPresentation(resume: Resume, presentation: Presentation, keyedSections: KeyedSection[]): Resume {
  const { sections, ...resumeFields } = presentation;
  const sectionIdByKey = new Map<string, MovableSectionId>([
    ...keyedSections.map(({ key, section }) => [key, section.id] as const),
    ...MOVABLE_SECTION_KEYS.map((key) => [key, key] as const),
  ]);
  const knownSections = sections.flatMap(({ key, heading }) => {
    const id = sectionIdByKey.get(key);
    return id ? { id, heading } : [];
  });
  return {
    ...resume,
    ...resumeFields,
    // A file edited since its export can repeat a key or lack one; every section must appear exactly once.
    sectionOrder: uniq([...knownSections.map(({ id }) => id), ...resume.sectionOrder]),
    headingBySectionId: Object.fromEntries(
      knownSections.flatMap(({ id, heading }) => (heading ? [[id, heading]] : [])),
    ),
  };
}
