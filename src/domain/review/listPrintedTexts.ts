import { compact } from 'es-toolkit';
import { omitHiddenContent } from '../resume/omitHiddenContent';
import type { Resume } from '../resume/resumeSchema';

/** Lists the printed texts that can show a skill. Contact details, employers, schools and places cannot. */
export function listPrintedTexts(resume: Resume): string[] {
  const { personal, ...sections } = omitHiddenContent(resume);
  const customEntries = sections.customSections.flatMap(({ entries }) => entries);
  return compact([
    personal.headline,
    personal.objective,
    ...sections.experience.flatMap(({ role, summary, details }) => [role, summary, ...details]),
    ...sections.education.flatMap(({ degree, grade }) => [degree, grade]),
    ...sections.projects.flatMap(({ name, role, description, tech }) => [name, role, description, tech]),
    ...sections.skills.flatMap(({ name, group }) => [name, group]),
    ...sections.languages.map(({ name }) => name),
    ...[...sections.achievements, ...sections.hobbies].map(({ text }) => text),
    ...customEntries.flatMap(({ title, subtitle, description }) => [title, subtitle, description]),
  ]);
}
