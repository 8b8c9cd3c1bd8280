import { buildCustomEntry, buildProject, NOW } from '../../../tests/support/builders';
import type { FormatContext } from './formatDates';
import { getTranslation } from './getTranslation';
import { resolveCustomEntry, resolveProject } from './resolveEntries';

const context: FormatContext = { translation: getTranslation('en'), dateFormat: 'MMM YYYY', now: NOW };

describe('the dates of a certification', () => {
  it.each([
    [{ startMonth: '2015-06', endMonth: '2028-09', current: false }, 'Jun 2015 – Sep 2028'],
    [{ startMonth: null, endMonth: '2028-03', current: false }, 'Valid until Mar 2028'],
    [{ startMonth: '2021', endMonth: null, current: true }, '2021'],
    [{ startMonth: null, endMonth: null, current: true }, ''],
  ])('%j read %j', (period, expected) => {
    expect(resolveCustomEntry(buildCustomEntry(period), 'certifications', context).period).toBe(expected);
  });
});

describe('a description', () => {
  it('that ends in a list has bullets', () => {
    const entry = resolveProject(buildProject({ description: 'A food app.\n\n• Built it\n- Won a prize' }));

    expect(entry).toMatchObject({ description: 'A food app.', bullets: ['Built it', 'Won a prize'] });
  });

  it.each(['', 'A food app.\n-5% waste', '• Built it\nThen it grew.'])('%j stays as typed', (description) => {
    expect(resolveProject(buildProject({ description }))).toMatchObject({ description, bullets: [] });
  });
});
