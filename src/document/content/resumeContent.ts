import type { CustomSectionPreset } from '../../domain/resume/itemSchemas';
import type { DocumentLanguage } from '../../domain/resume/resumeSchema';
import type { MovableSectionId, MovableSectionKey } from '../../domain/resume/sectionIds';

// Throughout this model, text is trimmed and in the document language, and absent text is the empty string.

export interface Link {
  text: string;
  /** An http, https, mailto or tel URL, or `null` when `text` must print without a link. */
  url: string | null;
}

export interface Contact extends Link {
  kind: 'email' | 'phone' | 'address' | 'website' | 'link' | 'dateOfBirth' | 'nationality';
  /** `text` without its label: "British" for "Nationality: British". */
  value: string;
}

/** A job, a degree, a project or an entry of an added section. */
export interface Entry {
  title: string;
  subtitle: string;
  period: string;
  /** A job's location, a degree's grade or a project's technology. */
  note: string;
  link: Link | null;
  description: string;
  bullets: string[];
}

export interface NotedText {
  text: string;
  /** An achievement's year, a language's proficiency or a skill's level word. */
  note: string;
}

export interface RatedSkill extends NotedText {
  /** 1 to 5, or 0 for no level. */
  level: number;
}

export interface SkillGroup {
  /** Empty for the skills without a group, which come first. */
  name: string;
  skills: RatedSkill[];
}

export interface LabeledValue {
  label: string;
  value: string;
}

export interface Signature {
  imageUri: string;
  name: string;
}

export type SectionBody =
  | { kind: 'paragraph'; text: string }
  | { kind: 'entries'; entries: Entry[] }
  | { kind: 'skills'; groups: SkillGroup[] }
  | { kind: 'achievements'; items: NotedText[] }
  | { kind: 'list'; items: NotedText[] }
  | { kind: 'declaration'; text: string; facts: LabeledValue[]; signature: Signature | null };

/** The key of a built-in section, or the preset of an added one. */
export type SectionTopic = MovableSectionKey | CustomSectionPreset;

/** `heading` is empty only for a declaration block without text, such as a signature alone. */
export type ContentSection = SectionBody & { id: MovableSectionId; topic: SectionTopic; heading: string };

export type SectionOfKind<Kind extends SectionBody['kind']> = Extract<ContentSection, { kind: Kind }>;

/** What a resume prints, in order. PDF, Word and plain text are all built from it. */
export interface ResumeContent {
  language: DocumentLanguage;
  /** The title in the file's metadata, such as "Maya Okonedo – Resume". */
  title: string;
  fullName: string;
  headline: string;
  photoUri: string | null;
  contacts: Contact[];
  sections: ContentSection[];
}
