import { findBundleProblems } from './findBundleProblems';

it("accepts a bundle at the size limit that includes a library's own dev directory", () => {
  expect(findBundleProblems(8_000_000, ['/src/AppRoot.tsx', '/node_modules/expo/dev/index.js'])).toEqual([]);
});

it('reports a file from dev/', () => {
  expect(findBundleProblems(1000, ['/src/AppRoot.tsx', '/dev/ads.fake.ts'])).toEqual(['It contains /dev/ads.fake.ts']);
});

it('reports a second icon font', () => {
  expect(findBundleProblems(1000, ['/src/AppRoot.tsx', '/node_modules/icons/MaterialSymbols.ttf'])).toEqual([
    'It contains the unused font MaterialSymbols.ttf',
  ]);
});

it('reports a bundle above 8 MB', () => {
  expect(findBundleProblems(8_000_001, ['/src/AppRoot.tsx'])).toEqual([expect.stringContaining('exceeds')]);
});

it('reports source paths in an unexpected format', () => {
  expect(findBundleProblems(1000, ['/home/hireleaf/src/AppRoot.tsx'])).toEqual([
    expect.stringContaining('does not list'),
  ]);
});
