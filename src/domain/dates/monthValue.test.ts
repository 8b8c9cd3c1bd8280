import { formatMonthValue, isMonthBefore, isMonthInPeriod } from './monthValue';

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

describe('isMonthInPeriod', () => {
  it.each([
    ['2023-04', false],
    ['2023-05', true],
    ['2023-11', true],
    ['2023-12', false],
    ['2023', true],
  ])('answers for %s in May to November 2023 with %s', (monthValue, expected) => {
    expect(isMonthInPeriod(monthValue, '2023-05', '2023-11')).toBe(expected);
  });

  it('is false for a period with a free-text start', () => {
    expect(isMonthInPeriod('2023-06', 'Summer 2021', '2023-11')).toBe(false);
  });
});
