import type { Settings } from '../settings';
import { DEFAULT_RESUME_STYLE } from './createResume';
import type { Resume, ResumeStyle } from './resumeSchema';
import { getDefaultAccentColor, type TemplateDefaults } from './templateDefaults';

export function changeStyle(resume: Resume, changes: Partial<ResumeStyle>): Resume {
  return { ...resume, style: { ...resume.style, ...changes } };
}

/** Sets an accent that a later template switch keeps. */
export function setCustomAccentColor(resume: Resume, accentColor: string): Resume {
  return { ...resume, accentColor, hasCustomAccentColor: true };
}

/** Restores the default style, and lets the accent follow the template again. */
export function resetStyle(resume: Resume, template: TemplateDefaults, settings: Settings): Resume {
  const accentColor = getDefaultAccentColor(template, settings);
  return { ...resume, style: DEFAULT_RESUME_STYLE, accentColor, hasCustomAccentColor: false };
}
