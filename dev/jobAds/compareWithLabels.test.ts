import { compareWithLabels } from './compareWithLabels';

it('pairs inflections and listed spellings', () => {
  expect(compareWithLabels(['Budgets', 'NEC'], ['budgeting', 'Electrical Code=NEC'], 'exact').correctCount).toBe(2);
});

it.each([
  ['exact', 0],
  ['partial', 1],
] as const)('with %s strictness, gives a keyword that lacks one word %i pairs', (strictness, expectedCount) => {
  expect(compareWithLabels(['Sage'], ['Sage 200'], strictness).correctCount).toBe(expectedCount);
});

it('credits a label once', () => {
  expect(compareWithLabels(['Veeva', 'CRM'], ['Veeva CRM'], 'partial').wrongKeywords).toEqual(['CRM']);
});
