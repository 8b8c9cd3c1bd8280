import type { CreationContext } from '../creationContext';
import { SCHEMA_VERSION } from '../schemaVersion';
import type { Settings } from '../settings';
import type { Personal, Resume, ResumeStyle } from './resumeSchema';
import { getDefaultAccentColor, type TemplateDefaults } from './templateDefaults';

export const DEFAULT_RESUME_STYLE: ResumeStyle = { textSize: 'medium', spacing: 'normal', fitToOnePage: false };

export const EMPTY_PERSONAL: Personal = {
  fullName: '',
  email: '',
  phone: '',
  address: '',
  city: '',
  dateOfBirth: null,
  nationality: null,
  website: null,
  links: [],
  headline: '',
  objective: '',
  photoUri: null,
  signatureUri: null,
  declaration: '',
  declarationPlace: null,
  declarationDate: null,
};

/** Creates a resume without content, with the default accent and section order of `template`. */
export function createResume(
  title: string,
  template: TemplateDefaults,
  settings: Settings,
  { createId, now }: CreationContext,
): Resume {
  return {
    schemaVersion: SCHEMA_VERSION,
    id: createId(),
    title,
    templateId: template.id,
    accentColor: getDefaultAccentColor(template, settings),
    hasCustomAccentColor: false,
    style: DEFAULT_RESUME_STYLE,
    documentLanguage: 'en',
    sectionOrder: [...template.defaultSectionOrder],
    hiddenSections: [],
    headingBySectionId: {},
    personal: EMPTY_PERSONAL,
    experience: [],
    education: [],
    projects: [],
    skills: [],
    achievements: [],
    languages: [],
    hobbies: [],
    customSections: [],
    jobDescription: '',
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  };
}
