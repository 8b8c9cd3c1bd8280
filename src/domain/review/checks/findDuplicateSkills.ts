import { difference, uniqBy } from 'es-toolkit';
import type { Skill } from '../../resume/itemSchemas';
import type { Resume } from '../../resume/resumeSchema';
import type { Finding } from '../finding';

function getComparableName({ name }: Skill): string {
  return name.toLowerCase().replace(/[\s-]|\.(?!\d)/g, '');
}

export function findDuplicateSkills({ skills }: Resume): Finding[] {
  const duplicates = difference(skills, uniqBy(skills, getComparableName));
  return uniqBy(duplicates, getComparableName).map(({ name }) => ({
    title: 'Remove a repeated skill',
    message: `“${name}” is in Skills more than once.`,
    target: { kind: 'section', sectionId: 'skills' },
  }));
}
