import type { Settings } from '../settings';
import type { Resume } from './resumeSchema';
import type { MovableSectionKey } from './sectionIds';

/** The part of a template that resume operations depend on. */
export interface TemplateDefaults {
  id: string;
  defaultAccentColor: string;
  defaultSectionOrder: readonly MovableSectionKey[];
}

export function getDefaultAccentColor(template: TemplateDefaults, settings: Settings): string {
  return settings.accentColorByTemplateId[template.id] ?? template.defaultAccentColor;
}

/** Returns `resume` in `template`. Content and section order are kept, and so is an accent that the user chose. */
export function switchTemplate(resume: Resume, template: TemplateDefaults, settings: Settings): Resume {
  const accentColor = resume.hasCustomAccentColor ? resume.accentColor : getDefaultAccentColor(template, settings);
  return { ...resume, templateId: template.id, accentColor };
}
