import { formatNameList, quoteText, type ImportNote } from '../importNotes';

// The user's words for standard keys that have no field in a resume. Any other key is quoted.
const LABEL_BY_KEY = new Map([
  ['availableOnRequest', 'availability on request'],
  ['courses', 'courses'],
  ['endDate', 'dates'],
  ['entity', 'organization'],
  ['identifiers', 'identifiers such as DOI or ISBN'],
  ['keywords', 'keywords'],
  ['location', 'location'],
  ['skills', 'related skills'],
  ['startDate', 'dates'],
  ['summary', 'summary'],
  ['type', 'type'],
  ['url', 'web address'],
  ['website', 'web address'],
]);

interface NoteDraft {
  kind: ImportNote['kind'];
  names: string[];
}

/** Collects import notes, merging repeated ones so that twenty jobs with the same omission make one note. */
export class NoteCollector {
  private readonly draftByStatement = new Map<string, NoteDraft>();

  /** Adds the note "`statement`." or, with `name`, extends the note "`statement`: name, name." */
  addNote(kind: ImportNote['kind'], statement: string, name?: string): void {
    const draft = this.draftByStatement.get(statement) ?? { kind, names: [] };
    if (name) draft.names.push(name);
    this.draftByStatement.set(statement, draft);
  }

  addOmission(sectionLabel: string, name: string): void {
    this.addNote('omitted', `Left out of ${sectionLabel}`, name);
  }

  addOmittedKey(sectionLabel: string, key: string): void {
    this.addOmission(sectionLabel, LABEL_BY_KEY.get(key) ?? quoteText(key));
  }

  getNotes(): ImportNote[] {
    return [...this.draftByStatement].map(([statement, { kind, names }]) => ({
      kind,
      message: names.length > 0 ? `${statement}: ${formatNameList(names)}.` : `${statement}.`,
    }));
  }
}
