import { compact } from 'es-toolkit';
import type { ListItem } from '../../resume/itemSchemas';
import type { Resume } from '../../resume/resumeSchema';
import type { ListSectionKey } from '../../resume/sectionIds';
import type { Finding, FixTarget } from '../finding';
import { getJobName, listBullets } from './jobBullets';

interface Field {
  text: string;
  target: FixTarget;
}

interface FieldGroup {
  label: string;
  fields: Field[];
}

function getItemField<FieldName extends string>(
  sectionId: ListSectionKey,
  item: ListItem & Record<NoInfer<FieldName>, string>,
  fieldName: FieldName,
): Field {
  return { text: item[fieldName], target: { kind: 'item', sectionId, itemId: item.id, fieldName } };
}

/** Lists the fields that describe one person. A role, degree, skill or hobby can be true of the user too. */
function listIdentifyingFields(resume: Resume): FieldGroup[] {
  const objectiveTarget: FixTarget = { kind: 'section', sectionId: 'objective', fieldName: 'objective' };
  return [
    { label: 'Objective', fields: [{ text: resume.personal.objective, target: objectiveTarget }] },
    ...resume.experience.map((job) => ({
      label: getJobName(job),
      fields: [getItemField('experience', job, 'company'), ...listBullets(job)],
    })),
    ...resume.education.map((education) => ({
      label: education.degree || education.institution,
      fields: [getItemField('education', education, 'institution')],
    })),
    ...resume.projects.map((project) => ({
      label: project.name,
      fields: [getItemField('projects', project, 'description')],
    })),
    ...resume.achievements.map((achievement) => ({
      label: `“${achievement.text}”`,
      fields: [getItemField('achievements', achievement, 'text')],
    })),
  ];
}

/** Returns the texts of `exampleResume` that a user has to replace. */
export function listExampleTexts(exampleResume: Resume): string[] {
  return compact(listIdentifyingFields(exampleResume).flatMap(({ fields }) => fields.map(({ text }) => text)));
}

/** Reports each item once, at its first field whose text is in `exampleTexts`. */
export function findExampleText(resume: Resume, exampleTexts: ReadonlySet<string>): Finding[] {
  return listIdentifyingFields(resume).flatMap(({ label, fields }) => {
    const field = fields.find(({ text }) => exampleTexts.has(text));
    if (!field) return [];
    return { title: 'Make it your own', message: `${label} still has example text.`, target: field.target };
  });
}
