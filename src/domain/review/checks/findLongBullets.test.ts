import { buildResumeWithBullets } from '../../../../tests/support/builders';
import { findLongBullets } from './findLongBullets';

const findInBullets = (...details: string[]) => findLongBullets(buildResumeWithBullets(details));

it('passes a bullet of 200 characters', () => {
  expect(findInBullets('a'.repeat(200))).toEqual([]);
});

it('gives the length of a longer bullet', () => {
  expect(findInBullets('a'.repeat(201))).toMatchObject([
    { message: 'Analyst, bullet 1 has 201 characters. Aim for 200 or fewer.' },
  ]);
});
