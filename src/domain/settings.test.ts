import { createDefaultSettings } from './settings';

it.each([
  ['US', 'Letter'],
  ['MX', 'Letter'],
  ['DE', 'A4'],
  [null, 'A4'],
])('defaults region %s to %s paper', (regionCode, expectedPaperSize) => {
  expect(createDefaultSettings(regionCode).paperSize).toBe(expectedPaperSize);
});
