import type { Resume } from '../../resume/resumeSchema';
import type { Finding } from '../finding';

/** Any one job, qualification or project passes, so a student without jobs gets no finding. */
export function findMissingBackground({ experience, education, projects }: Resume): Finding[] {
  if (experience.length + education.length + projects.length > 0) return [];
  return [
    {
      title: 'Add your background',
      message: 'The page shows no job, education or project yet.',
      target: { kind: 'section', sectionId: 'experience' },
    },
  ];
}
