import { pick } from 'es-toolkit';
import type { Resume } from '../../domain/resume/resumeSchema';
import { isCustomSectionId } from '../../domain/resume/sectionIds';
import { omitHiddenContent } from '../../domain/resume/omitHiddenContent';
import type { JsonObject } from './jsonValues';
import type { Presentation } from './presentationSchema';
import { STANDARD_SECTIONS, type KeyedSection } from './vocabulary';
import { buildBasics } from './write/buildBasics';
import { buildEducation, buildEntries, buildJob, buildLanguage, buildProject, buildSkills } from './write/buildItems';
import { buildJsonObject } from './write/buildJsonObject';

/** Converts `resume` to JSON Resume. The file is meant for others, so it omits hidden content and the job ad. */
export function exportJsonResume(resume: Resume): JsonObject {
  const visibleResume = omitHiddenContent(resume);
  const { standardSections, additionalSections } = assignSectionKeys(visibleResume);
  const standardFields = {
    basics: buildBasics(visibleResume.personal),
    work: visibleResume.experience.map(buildJob),
    education: visibleResume.education.map(buildEducation),
    projects: visibleResume.projects.map(buildProject),
    skills: buildSkills(visibleResume.skills),
    awards: visibleResume.achievements.map(({ text, year }) => buildJsonObject({ title: text, date: year })),
    languages: visibleResume.languages.map(buildLanguage),
    interests: visibleResume.hobbies.map(({ text }) => ({ name: text })),
    ...Object.fromEntries(standardSections.map(({ key, section }) => [key, buildEntries(section)])),
    meta: {
      language: resume.documentLanguage,
      hireleaf: buildPresentation(resume, [...standardSections, ...additionalSections]),
    },
  };
  return buildJsonObject(standardFields, {
    ...pick(visibleResume.personal, ['declaration', 'declarationPlace', 'declarationDate']),
    sections: additionalSections.map(({ key, section }) => ({
      key,
      preset: section.preset,
      entries: buildEntries(section),
    })),
  });
}

/** The first non-empty section of a preset takes its standard array. The other visible ones go to `custom.sections`. */
function assignSectionKeys(resume: Resume): Record<'standardSections' | 'additionalSections', KeyedSection[]> {
  const visibleSections = resume.customSections.filter(({ id }) => !resume.hiddenSections.includes(id));
  const standardSections = STANDARD_SECTIONS.flatMap(({ key, preset }) => {
    const section = visibleSections.find((candidate) => candidate.preset === preset && candidate.entries.length > 0);
    return section ? { key, section } : [];
  });
  const additionalSections = visibleSections
    .filter((section) => !standardSections.some((standardSection) => standardSection.section === section))
    .map((section, index) => ({ key: `section-${index + 1}`, section }));
  return { standardSections, additionalSections };
}

function buildPresentation(resume: Resume, keyedSections: KeyedSection[]): Presentation {
  const { title, templateId, accentColor, hasCustomAccentColor, style } = resume;
  const sections = resume.sectionOrder.flatMap((id) => {
    const key = isCustomSectionId(id) ? keyedSections.find(({ section }) => section.id === id)?.key : id;
    return key ? { key, heading: resume.headingBySectionId[id] } : [];
  });
  return { title, templateId, accentColor, hasCustomAccentColor, style, sections };
}
