import type { Resume } from '../../resume/resumeSchema';
import type { Finding } from '../finding';

export function findMissingSkills({ skills }: Resume): Finding[] {
  if (skills.length > 0) return [];
  return [
    {
      title: 'List your skills',
      message: 'Skills is empty, and recruiters search by skill.',
      target: { kind: 'section', sectionId: 'skills' },
    },
  ];
}
