import { formatDuration } from './formatDuration';

it.each([
  ['2023-05', '2023-05', '1 month'],
  ['2023-05', '2023-11', '7 months'],
  ['2023-01', '2023-12', '1 year'],
  ['2017-07', '2022-02', '4 years 8 months'],
])('counts %s to %s as %s', (startMonth, endMonth, expected) => {
  expect(formatDuration(startMonth, endMonth)).toBe(expected);
});

it.each([
  ['2023-05', '2023-04'],
  ['2019', '2023-04'],
  ['Summer 2021', '2023-04'],
])('has no duration from %s to %s', (startMonth, endMonth) => {
  expect(formatDuration(startMonth, endMonth)).toBeNull();
});
