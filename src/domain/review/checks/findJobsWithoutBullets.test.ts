import { buildResumeWithBullets } from '../../../../tests/support/builders';
import { findJobsWithoutBullets } from './findJobsWithoutBullets';

const findInBullets = (...details: string[]) => findJobsWithoutBullets(buildResumeWithBullets(details));

it('names a job without bullets and points at its first bullet', () => {
  expect(findInBullets()).toMatchObject([
    { message: 'Analyst has no bullet points.', target: { itemId: 'job', fieldName: 'details.0.text' } },
  ]);
});

it('does not count a blank bullet', () => {
  expect(findInBullets(' ')).toHaveLength(1);
});

it('passes a job with a bullet', () => {
  expect(findInBullets('Built reports.')).toEqual([]);
});
