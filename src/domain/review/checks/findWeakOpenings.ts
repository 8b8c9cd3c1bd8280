import type { Resume } from '../../resume/resumeSchema';
import type { Finding } from '../finding';
import { listBullets } from './jobBullets';

const WEAK_OPENINGS = [
  { pattern: /^\W*((?:I )?(?:was |am )?(?:responsible for|in charge of))\b/i, verbs: '“Led” or “Built”' },
  { pattern: /^\W*((?:my )?(?:duties|responsibilities|tasks) (?:included?|were))\b/i, verbs: '“Managed” or “Ran”' },
  { pattern: /^\W*((?:I )?(?:was )?(?:tasked with|assigned to))\b/i, verbs: '“Delivered” or “Completed”' },
  { pattern: /^\W*((?:I )?work(?:ed|ing) on) (?!site\b|call\b)/i, verbs: '“Built” or “Improved”' },
  // With a number, assisting is the job itself: "Assisted in 200 operations".
  { pattern: /^\W*((?:I )?(?:helped|assisted) (?:with|in|to))\b\D*$/i, verbs: '“Prepared” or “Organized”' },
  {
    pattern: /^\W*((?:I )?(?:was )?(?:involved|participated|took part) in)\b/i,
    verbs: '“Planned” or “Delivered”',
  },
  { pattern: /^\W*((?:I )?dealt with)\b/i, verbs: '“Resolved” or “Negotiated”' },
];

export function findWeakOpenings({ experience }: Resume): Finding[] {
  return experience.flatMap(listBullets).flatMap(({ text, label, target }) =>
    WEAK_OPENINGS.flatMap(({ pattern, verbs }) => {
      const opening = pattern.exec(text)?.[1];
      if (!opening) return [];
      return { title: 'Use an action verb', message: `${label}: replace “${opening}” with ${verbs}.`, target };
    }),
  );
}
