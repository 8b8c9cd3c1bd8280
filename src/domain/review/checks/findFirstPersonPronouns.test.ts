import { buildResumeWithBullets } from '../../../../tests/support/builders';
import { findFirstPersonPronouns } from './findFirstPersonPronouns';

const findInBullets = (...details: string[]) => findFirstPersonPronouns(buildResumeWithBullets(details));

it.each([
  ['I built reports.', 'I'],
  ['Joined sales, where I’ve led hiring.', 'I'],
  ['Last year I led hiring.', 'I'],
  ['Exceeded my quota.', 'my'],
  ['Our team won.', 'Our'],
])('reports the pronoun in %j', (text, pronoun) => {
  expect(findInBullets(text)).toMatchObject([{ message: `Analyst, bullet 1 reads better without “${pronoun}”.` }]);
});

it.each([
  'Ran a Phase I trial.',
  'Ran a phase I trial.',
  'Promoted from Analyst I within a year.',
  'Taught World War I history.',
  'I/O latency fell.',
  'Opened US stores.',
  'Redesigned the My Account page.',
])('passes %j', (text) => {
  expect(findInBullets(text)).toEqual([]);
});
