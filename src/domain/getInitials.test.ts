import { getInitials } from './getInitials';

it.each([
  ['Maya Okonedo', 'MO'],
  ['josé de la ñandú', 'JÑ'],
  ['Dana Reyes, RN', 'DR'],
  ['林晓雨', '林'],
  ['', ''],
])('abbreviates "%s" to "%s"', (fullName, expectedInitials) => {
  expect(getInitials(fullName)).toBe(expectedInitials);
});
