import { capitalize, uniq } from 'es-toolkit';
import type { Resume } from '../../resume/resumeSchema';
import type { Finding } from '../finding';
import { type Bullet, listBullets } from './jobBullets';

const MAX_USE_COUNT = 2;

function getFirstWord({ text }: Bullet): string {
  return capitalize(/^\W*([a-z][a-z-]+)\b/i.exec(text)?.[1] ?? '');
}

/** Reports each word that starts more than `MAX_USE_COUNT` bullets once, at its first excess use. */
export function findRepeatedVerbs({ experience }: Resume): Finding[] {
  const bullets = experience.flatMap(listBullets).map((bullet) => ({ ...bullet, verb: getFirstWord(bullet) }));
  const verbs = uniq(bullets.map(({ verb }) => verb)).filter(Boolean);

  return verbs.flatMap((verb) => {
    const uses = bullets.filter((bullet) => bullet.verb === verb);
    const excessUse = uses[MAX_USE_COUNT];
    if (!excessUse) return [];
    return {
      title: 'Vary your verbs',
      message: `“${verb}” starts ${uses.length} bullets. Reword ${excessUse.label}.`,
      target: excessUse.target,
    };
  });
}
