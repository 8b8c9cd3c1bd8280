import type {
  Achievement,
  Education,
  Experience,
  Hobby,
  Language,
  ListItem,
  Project,
  Skill,
} from '../../domain/resume/itemSchemas';
import type { Personal } from '../../domain/resume/resumeSchema';
import type { TemplateDefaults } from '../../domain/resume/templateDefaults';
import type { Block } from '../blocks/block';
import type { Contact, ContentSection, ResumeContent, SectionTopic } from '../content/resumeContent';
import type { Translation } from '../content/translations/translation';
import type { FontFace } from '../fonts/fontFaces';
import type { Html } from '../markup/html';
import type { StylesheetFactory } from '../styles/css';

type ExampleItem<Item, OmittedKey extends keyof Item = never> = Omit<Item, keyof ListItem | OmittedKey>;

/** The text that "Start from an example" puts in a new resume. It identifies nobody. */
export interface TemplateExample {
  personal: Pick<Personal, 'headline' | 'objective' | 'declaration'>;
  experience: ExampleItem<Experience, 'summary'>[];
  education: ExampleItem<Education>[];
  projects: ExampleItem<Project, 'link'>[];
  skills: ExampleItem<Skill, 'group'>[];
  achievements: ExampleItem<Achievement>[];
  languages: ExampleItem<Language>[];
  hobbies: ExampleItem<Hobby>[];
}

/** Dimensions at medium text size and normal spacing. A4 and Letter share them. */
interface TemplateMetrics {
  marginsMm: { top: number; side: number; bottom: number };
  gapsPt: { section: number; heading: number; entry: number };
  bodySizePt: number;
  bodyLeadingPt: number;
}

export interface TemplateSidebar {
  widthMm: number;
  /** The space between the sidebar and the main column. */
  gutterMm: number;
  topics: SectionTopic[];
  /** Builds the blocks above the sidebar's sections. A template with a sidebar prints its photo here. */
  buildHeaderBlocks(content: ResumeContent, photo: Html | null): Block[];
}

export interface Template extends TemplateDefaults {
  name: string;
  /** Who the template suits, short enough for one line beneath a thumbnail. */
  audience: string;
  hasPhoto: boolean;
  example: TemplateExample;
  metrics: TemplateMetrics;
  /** Every face that the stylesheet uses. */
  fontFaces: FontFace[];
  /** Faces for letters that `fontFaces` lack. They are embedded only when the text is not all Western European. */
  fallbackFontFaces?: FontFace[];
  sidebar?: TemplateSidebar;
  createStylesheet: StylesheetFactory;
  renderContacts(contacts: Contact[]): Html[];
  renderHeadingIcon?(topic: SectionTopic): Html;
  buildSectionBody(section: ContentSection, translation: Translation): Block[];
}
