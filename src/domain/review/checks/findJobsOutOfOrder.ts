import { isMonthBefore } from '../../dates/monthValue';
import type { Period } from '../../resume/itemSchemas';
import type { Resume } from '../../resume/resumeSchema';
import type { Finding } from '../finding';
import { getJobName } from './jobBullets';

/** A period that lies inside another is neither older nor newer, so either order of the two passes. */
function isOlderPeriod(period: Period, otherPeriod: Period): boolean {
  if (period.current || !period.startMonth || !otherPeriod.startMonth) return false;
  const endsEarlier =
    otherPeriod.current ||
    isMonthBefore(period.endMonth ?? period.startMonth, otherPeriod.endMonth ?? otherPeriod.startMonth);
  return endsEarlier && isMonthBefore(period.startMonth, otherPeriod.startMonth);
}

/** Reports only the first misplaced job, because one visit to the list reorders them all. */
export function findJobsOutOfOrder({ experience }: Resume): Finding[] {
  for (const [index, job] of experience.entries()) {
    const newerJob = experience.slice(index + 1).find((laterJob) => isOlderPeriod(job, laterJob));
    if (newerJob) {
      const message = `${getJobName(newerJob)} is more recent than ${getJobName(job)}.`;
      return [{ title: 'Put the newest job first', message, target: { kind: 'section', sectionId: 'experience' } }];
    }
  }
  return [];
}
