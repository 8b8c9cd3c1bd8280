import { findPageOverflow } from './findPageOverflow';

it('points at the Style sheet when the second page is short', () => {
  expect(findPageOverflow(true)).toMatchObject([{ target: { kind: 'style' } }]);
});

it('passes without a short second page', () => {
  expect(findPageOverflow(false)).toEqual([]);
});
