import type { CustomEntry, Education, Experience, Project } from '../../domain/resume/itemSchemas';
import { cleanText } from './cleanText';
import { formatEducationPeriod, formatPeriod, type FormatContext } from './formatDates';
import { resolveOptionalWebLink } from './resolveLinks';
import type { Entry } from './resumeContent';

const EMPTY_ENTRY: Entry = { title: '', subtitle: '', period: '', note: '', link: null, description: '', bullets: [] };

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
    description: cleanText(project.description),
  };
}

export function resolveCustomEntry(entry: CustomEntry, context: FormatContext): Entry {
  return {
    ...EMPTY_ENTRY,
    title: cleanText(entry.title),
    subtitle: cleanText(entry.subtitle),
    period: formatPeriod(entry, context),
    link: resolveOptionalWebLink(entry.link),
    description: cleanText(entry.description),
  };
}
