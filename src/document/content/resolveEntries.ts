import { compact } from 'es-toolkit';
import type { CustomEntry, CustomSectionPreset, Education, Experience, Project } from '../../domain/resume/itemSchemas';
import { hasBulletMarker, splitBullets } from '../../domain/text/splitBullets';
import { cleanText } from './cleanText';
import { formatCustomEntryPeriod, formatEducationPeriod, formatPeriod, type FormatContext } from './formatDates';
import { resolveOptionalWebLink } from './resolveLinks';
import type { Entry } from './resumeContent';

const EMPTY_ENTRY: Entry = { title: '', subtitle: '', period: '', note: '', link: null, description: '', bullets: [] };

/** A list that ends a description prints like the bullets of a job. */
function resolveDescription(storedText: string): Pick<Entry, 'description' | 'bullets'> {
  const description = cleanText(storedText);
  const lines = description.split('\n');
  const listIndex = lines.findIndex(hasBulletMarker);
  const listLines = compact(lines.slice(listIndex));
  if (listIndex === -1 || !listLines.every(hasBulletMarker)) return { description, bullets: [] };
  return { description: lines.slice(0, listIndex).join('\n').trim(), bullets: listLines.flatMap(splitBullets) };
}

export function resolveExperience(experience: Experience, context: FormatContext): Entry {
  return {
    ...EMPTY_ENTRY,
    title: cleanText(experience.role),
    subtitle: cleanText(experience.company),
    period: formatPeriod(experience, context),
    note: cleanText(experience.location),
    description: cleanText(experience.summary),
    bullets: experience.details.map(cleanText).filter(Boolean),
  };
}

export function resolveEducation(education: Education, context: FormatContext): Entry {
  return {
    ...EMPTY_ENTRY,
    title: cleanText(education.degree),
    subtitle: cleanText(education.institution),
    period: formatEducationPeriod(education, context),
    note: cleanText(education.grade),
  };
}

export function resolveProject(project: Project): Entry {
  return {
    ...EMPTY_ENTRY,
    title: cleanText(project.name),
    subtitle: cleanText(project.role),
    note: cleanText(project.tech),
    link: resolveOptionalWebLink(project.link),
    ...resolveDescription(project.description),
  };
}

export function resolveCustomEntry(entry: CustomEntry, preset: CustomSectionPreset, context: FormatContext): Entry {
  return {
    ...EMPTY_ENTRY,
    title: cleanText(entry.title),
    subtitle: cleanText(entry.subtitle),
    period: formatCustomEntryPeriod(entry, preset, context),
    link: resolveOptionalWebLink(entry.link),
    ...resolveDescription(entry.description),
  };
}
