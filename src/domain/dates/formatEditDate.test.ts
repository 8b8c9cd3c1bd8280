import { formatEditDate } from './formatEditDate';

const now = new Date('2027-01-09T12:00');

it.each([
  ['2027-01-09T09:12', 'Edited today, 09:12'],
  ['2027-01-08T23:59', 'Edited yesterday'],
  ['2027-01-06T10:00', 'Edited 6 Jan'],
  ['2026-12-28T10:00', 'Edited 28 Dec 2026'],
])('formats local time %s as "%s"', (localTime, expectedText) => {
  expect(formatEditDate(new Date(localTime).toISOString(), now)).toBe(expectedText);
});
