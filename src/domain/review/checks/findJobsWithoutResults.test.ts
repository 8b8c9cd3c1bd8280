import { buildResumeWithBullets } from '../../../../tests/support/builders';
import { findJobsWithoutResults } from './findJobsWithoutResults';

const findInBullets = (...details: string[]) => findJobsWithoutResults(buildResumeWithBullets(details));

it.each([
  'Cut costs by 12%.',
  'Saved $3M.',
  'Served 2000 guests.',
  'Coached a team of eleven.',
  'Halved churn.',
  'Saved Rs50000.',
  'Ranked first in sales.',
])('accepts %j as a result for the whole job', (text) => {
  expect(findInBullets('Built reports.', text)).toEqual([]);
});

it.each(['Built reports.', 'Joined in 2019.', 'Sold B2B tools on S3.', 'Ran ISO 9001 audits.'])(
  'finds no result in %j',
  (text) => {
    expect(findInBullets(text)).toMatchObject([{ message: 'Analyst has no measurable result.' }]);
  },
);

it('skips a job without bullets', () => {
  expect(findInBullets()).toEqual([]);
});
