import { splitBullets } from './splitBullets';

it('returns one bullet per line without its marker', () => {
  const text = '• Led\n- Built\n* Shipped\n1. Hired\n\uF0B7\tTrained';

  expect(splitBullets(text)).toEqual(['Led', 'Built', 'Shipped', 'Hired', 'Trained']);
});

it('skips empty lines and lines that hold only a marker', () => {
  expect(splitBullets('Led\r\n\r\n•\r\nBuilt\n')).toEqual(['Led', 'Built']);
});

it.each(['-5% churn', '1.5 million users', '2019. A record year', '*nix administration'])('keeps %j whole', (line) => {
  expect(splitBullets(line)).toEqual([line]);
});
