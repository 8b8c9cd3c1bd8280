import type { Experience } from '../../resume/itemSchemas';
import type { FixTarget } from '../finding';

export interface Bullet {
  text: string;
  /** Names the bullet in a finding, such as "Product Analyst, bullet 2". */
  label: string;
  target: FixTarget;
}

export function getJobName(job: Experience): string {
  return job.role || job.company || 'Untitled job';
}

export function getBulletTarget(job: Experience, bulletIndex: number): FixTarget {
  return { kind: 'item', sectionId: 'experience', itemId: job.id, fieldName: `details.${bulletIndex}.text` };
}

/** Returns the non-blank bullets of `job`. */
export function listBullets(job: Experience): Bullet[] {
  return job.details
    .map((text, index) => ({
      text: text.trim(),
      label: `${getJobName(job)}, bullet ${index + 1}`,
      target: getBulletTarget(job, index),
    }))
    .filter(({ text }) => text !== '');
}
