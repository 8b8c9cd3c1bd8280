import type { Resume } from '../../resume/resumeSchema';
import type { Finding } from '../finding';
import { getBulletTarget, getJobName, listBullets } from './jobBullets';

export function findJobsWithoutBullets({ experience }: Resume): Finding[] {
  return experience
    .filter((job) => listBullets(job).length === 0)
    .map((job) => ({
      title: 'Say what you achieved',
      message: `${getJobName(job)} has no bullet points.`,
      target: getBulletTarget(job, 0),
    }));
}
