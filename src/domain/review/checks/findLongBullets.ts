import type { Resume } from '../../resume/resumeSchema';
import type { Finding } from '../finding';
import { listBullets } from './jobBullets';

// About two printed lines.
const MAX_BULLET_LENGTH = 200;

export function findLongBullets({ experience }: Resume): Finding[] {
  return experience
    .flatMap(listBullets)
    .filter(({ text }) => text.length > MAX_BULLET_LENGTH)
    .map(({ text, label, target }) => ({
      title: 'Shorten a bullet',
      message: `${label} has ${text.length} characters. Aim for ${MAX_BULLET_LENGTH} or fewer.`,
      target,
    }));
}
