import { formatMonthValue, isMonthBefore } from './monthValue';

describe('formatMonthValue', () => {
  it.each([
    ['2020-01', 'MMM YYYY', 'Jan 2020'],
    ['2020-01', 'MM/YYYY', '01/2020'],
    ['2019', 'MMM YYYY', '2019'],
    ['Summer 2019', 'MM/YYYY', 'Summer 2019'],
  ])('formats %s in %s as %s', (monthValue, dateFormat, expectedText) => {
    expect(formatMonthValue(monthValue, dateFormat)).toBe(expectedText);
  });
});

describe('isMonthBefore', () => {
  it.each([
    ['2022-12', '2023-01', true],
    ['2023-04', '2023-05', true],
    ['2023-05', '2023-05', false],
    ['2023', '2023-05', false],
    ['2022', '2023-05', true],
    ['Summer 2019', '2023-05', false],
  ])('compares %s with %s as %s', (monthValue, otherMonthValue, expectedResult) => {
    expect(isMonthBefore(monthValue, otherMonthValue)).toBe(expectedResult);
  });
});
