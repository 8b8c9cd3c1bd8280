import { buildEducation, buildResume } from '../../../../tests/support/builders';
import { findMissingBackground } from './findMissingBackground';

it('reports a resume without a job, education or project', () => {
  expect(findMissingBackground(buildResume())).toHaveLength(1);
});

it('passes with education alone', () => {
  expect(findMissingBackground(buildResume({ education: [buildEducation()] }))).toEqual([]);
});
