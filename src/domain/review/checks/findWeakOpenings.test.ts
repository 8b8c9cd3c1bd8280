import { buildResumeWithBullets } from '../../../../tests/support/builders';
import { findWeakOpenings } from './findWeakOpenings';

const findInBullets = (...details: string[]) => findWeakOpenings(buildResumeWithBullets(details));

it('names the bullet and suggests verbs', () => {
  expect(findInBullets('Built reports.', 'Responsible for billing.')).toMatchObject([
    {
      message: 'Analyst, bullet 2: replace “Responsible for” with “Led” or “Built”.',
      target: { fieldName: 'details.1.text' },
    },
  ]);
});

it.each(['worked on billing', 'Duties included filing', 'I was involved in audits', '- Helped with events'])(
  'reports %j',
  (text) => {
    expect(findInBullets(text)).toHaveLength(1);
  },
);

it.each([
  'Led the team responsible for billing.',
  'Helped 40 families find homes.',
  'Worked online with pupils.',
  'Worked on-site at four plants.',
  'Assisted in 200 operations.',
])('passes %j', (text) => {
  expect(findInBullets(text)).toEqual([]);
});
