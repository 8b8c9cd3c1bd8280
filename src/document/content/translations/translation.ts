import type { Locale } from 'date-fns';
import type { Proficiency } from '../../../domain/resume/itemSchemas';
import type { SectionTopic } from '../resumeContent';

/** Every word that a document prints and the user did not type. */
export interface Translation {
  locale: Locale;
  /** The date-fns pattern of a calendar date. */
  datePattern: string;
  headings: Record<SectionTopic, string>;
  proficiencies: Record<Proficiency, string>;
  /** The words for skill levels 1 to 5. */
  skillLevels: readonly [string, string, string, string, string];
  labels: {
    resume: string;
    coverLetter: string;
    present: string;
    expected: string;
    validUntil: string;
    personalDetails: string;
    dateOfBirth: string;
    dateOfBirthPrefix: string;
    nationality: string;
    nationalityPrefix: string;
    place: string;
    date: string;
    qualification: string;
    period: string;
    grade: string;
  };
}
