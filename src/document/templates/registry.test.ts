import { getTemplate } from './registry';

it('falls back to classic for an unknown template ID', () => {
  expect(getTemplate('unknown').id).toBe('classic');
});
