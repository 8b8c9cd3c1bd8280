import { parseScreenshotOptions } from './parseScreenshotOptions';

const scenarios = ['editor', 'review', 'review-blank'].map((name) => ({ name, preview: {}, run: async () => {} }));

it('selects the scenarios whose name contains the filter', () => {
  const options = parseScreenshotOptions(['--filter', 'review'], scenarios);

  expect(options.scenarios.map(({ name }) => name)).toEqual(['review', 'review-blank']);
});

it('lists the scenario names when the filter matches none', () => {
  expect(() => parseScreenshotOptions(['--filter', 'photo'], scenarios)).toThrow(
    '--filter "photo" matches none of editor, review, review-blank',
  );
});
