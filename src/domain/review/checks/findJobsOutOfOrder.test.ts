import { buildExperience, buildResume } from '../../../../tests/support/builders';
import { findJobsOutOfOrder } from './findJobsOutOfOrder';

const olderJob = buildExperience({ role: 'Analyst', startMonth: '2015-01', endMonth: '2018-01' });
const newerJob = buildExperience({ role: 'Manager', startMonth: '2018-02', endMonth: '2022-01' });
const currentJob = buildExperience({ startMonth: '2016-01', endMonth: null, current: true });
const undatedJob = buildExperience({ startMonth: 'Summer', endMonth: null });

it('names the newer job that stands below an older one', () => {
  expect(findJobsOutOfOrder(buildResume({ experience: [olderJob, newerJob] }))).toMatchObject([
    { message: 'Manager is more recent than Analyst.' },
  ]);
});

it('reports a current job below an earlier, finished one', () => {
  expect(findJobsOutOfOrder(buildResume({ experience: [olderJob, currentJob] }))).toHaveLength(1);
});

it.each([
  ['newest first', [newerJob, olderJob]],
  ['a side job above the job that spans it', [newerJob, currentJob]],
  ['a side job below the job that spans it', [currentJob, newerJob]],
  ['free-text dates', [undatedJob, newerJob]],
])('passes %s', (_description, experience) => {
  expect(findJobsOutOfOrder(buildResume({ experience }))).toEqual([]);
});
