import type { Experience } from '../../resume/itemSchemas';
import type { Resume } from '../../resume/resumeSchema';
import type { Finding } from '../finding';
import { getBulletTarget, getJobName, listBullets } from './jobBullets';

// Digits that state a year or belong to a name, as in "since 2019" and "ISO 9001".
const NON_QUANTITY_PATTERN =
  /\b(?:(?:in|since|until|during|the) (?:19|20)\d\d|(?:ISO|Office|Microsoft|Windows) \d+)\b/gi;
// The word boundary excludes digits inside a name, as in "B2B" and "S3".
const NUMBER_PATTERN = /\b(?:Rs|USD|EUR|GBP|INR|x)?\d/;
const NUMBER_WORD_PATTERN =
  /\b(?:zero|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|(?:thir|four|fif|six|seven|eigh|nine)teen|(?:twen|thir|for|fif|six|seven|eigh|nine)ty|(?:dozen|hundred|thousand|million|billion)s?|(?:ranked|placed|finished) (?:first|second|third|top)|half|a third|twice|(?:halv|doubl|tripl)(?:ed|ing))\b/i;

function hasQuantity(job: Experience): boolean {
  const text = [job.summary, ...job.details].join('\n').replace(NON_QUANTITY_PATTERN, '');
  return NUMBER_PATTERN.test(text) || NUMBER_WORD_PATTERN.test(text);
}

/** Skips a job without bullets, which has its own finding. */
export function findJobsWithoutResults({ experience }: Resume): Finding[] {
  return experience
    .filter((job) => listBullets(job).length > 0 && !hasQuantity(job))
    .map((job) => ({
      title: 'Add a number',
      message: `${getJobName(job)} has no measurable result.`,
      target: getBulletTarget(job, 0),
    }));
}
