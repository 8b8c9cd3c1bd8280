import { buildCopyTitle } from './buildCopyTitle';

it('appends "(copy)"', () => {
  expect(buildCopyTitle('Sales CV', ['Sales CV'])).toBe('Sales CV (copy)');
});

it('numbers the copy of a copy', () => {
  expect(buildCopyTitle('Sales CV (copy)', ['Sales CV', 'Sales CV (copy)'])).toBe('Sales CV (copy 2)');
});

it('stays within the title limit', () => {
  expect(buildCopyTitle('x'.repeat(60), [])).toBe(`${'x'.repeat(53)} (copy)`);
});

it('does not split a surrogate pair at the limit', () => {
  expect(buildCopyTitle(`${'x'.repeat(52)}🌿🌿`, [])).toBe(`${'x'.repeat(52)} (copy)`);
});
