import { upperFirst } from 'es-toolkit';
import {
  formatCustomEntryPeriod,
  formatEducationPeriod,
  formatPeriod,
  type FormatContext,
} from '../../../document/content/formatDates';
import { formatCount } from '../../../domain/formatCount';
import type {
  Achievement,
  CustomEntry,
  CustomSectionPreset,
  Education,
  Experience,
  Language,
  Project,
} from '../../../domain/resume/itemSchemas';

const NO_BREAK_SPACE = '\u00A0';

/** What a list shows below an item's title. */
export interface ItemDetails {
  subtitle?: string | null;
  note?: string | null;
  period?: string | null;
}

export type ItemDescriber<Item> = (item: Item, context: FormatContext) => ItemDetails;

export function describeExperience(job: Experience, context: FormatContext): ItemDetails {
  const note = job.details.length > 0 ? formatCount(job.details.length, 'bullet').replace(' ', NO_BREAK_SPACE) : null;
  return { subtitle: job.company, note, period: formatPeriod(job, context) };
}

export function describeEducation(education: Education, context: FormatContext): ItemDetails {
  return { subtitle: education.institution, note: education.grade, period: formatEducationPeriod(education, context) };
}

export function describeProject({ role, tech, description }: Project): ItemDetails {
  return { subtitle: role, note: tech ?? description };
}

export function describeAchievement({ year }: Achievement): ItemDetails {
  return { period: year };
}

export function describeLanguage({ proficiency }: Language): ItemDetails {
  return { note: proficiency && upperFirst(proficiency) };
}

export function describeCustomEntry(
  entry: CustomEntry,
  preset: CustomSectionPreset,
  context: FormatContext,
): ItemDetails {
  return { subtitle: entry.subtitle, period: formatCustomEntryPeriod(entry, preset, context) };
}
