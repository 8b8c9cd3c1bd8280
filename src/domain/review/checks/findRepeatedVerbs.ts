import { capitalize, clamp, difference, uniq } from 'es-toolkit';
import type { Resume } from '../../resume/resumeSchema';
import type { Finding } from '../finding';
import { type Bullet, listBullets } from './jobBullets';

const MIN_ALLOWED_USE_COUNT = 2;
const MAX_ALLOWED_USE_COUNT = 4;
const MAX_BULLET_SHARE = 0.2;
// These are not verbs, and most have a finding of their own.
const NON_VERBS = ['', 'The', 'An', 'As', 'In', 'My', 'Our', 'We', 'Responsible'];

function getFirstWord({ text }: Bullet): string {
  return capitalize(/^[^\p{L}\d]*([A-Za-z][A-Za-z-]+)\b/u.exec(text)?.[1] ?? '');
}

/** Reports each overused opening verb once, at its first excess use. */
export function findRepeatedVerbs({ experience }: Resume): Finding[] {
  const bullets = experience.flatMap(listBullets).map((bullet) => ({ ...bullet, verb: getFirstWord(bullet) }));
  const verbs = difference(uniq(bullets.map(({ verb }) => verb)), NON_VERBS);
  const allowedUseCount = clamp(
    Math.floor(bullets.length * MAX_BULLET_SHARE),
    MIN_ALLOWED_USE_COUNT,
    MAX_ALLOWED_USE_COUNT,
  );

  return verbs.flatMap((verb) => {
    const uses = bullets.filter((bullet) => bullet.verb === verb);
    const excessUse = uses[allowedUseCount];
    if (!excessUse) return [];
    return {
      title: 'Vary your verbs',
      message: `“${verb}” starts ${uses.length} bullets. Reword ${excessUse.label}.`,
      target: excessUse.target,
    };
  });
}
