import { splitBullets } from './splitBullets';

it('returns one bullet per line without its marker', () => {
  const text = '• Led\n- Built\n* Shipped\n\uF0B7\tTrained';

  expect(splitBullets(text)).toEqual(['Led', 'Built', 'Shipped', 'Trained']);
});

it.each(['-', '➤ ', '→ ', '◆ ', '▪\uFE0F ', '✅ ', '🔹', '\uF0D8\t'])('removes the marker %j', (marker) => {
  expect(splitBullets(`${marker}Led\n${marker}Built`)).toEqual(['Led', 'Built']);
});

it('skips empty lines and lines that hold only a marker', () => {
  expect(splitBullets('Led\r\n\r\n•\r\nBuilt\n')).toEqual(['Led', 'Built']);
});

it.each(['-5% churn', '1.5 million users', '2019. A record year', '*nix administration'])('keeps %j whole', (line) => {
  expect(splitBullets(line)).toEqual([line]);
});

it('removes the numbers of a numbered list', () => {
  expect(splitBullets('1. Led\n2) Built')).toEqual(['Led', 'Built']);
});

it('keeps an ordinal that starts only one line', () => {
  expect(splitBullets('1. Platz im Ranking\nUmsatz gesteigert')).toEqual(['1. Platz im Ranking', 'Umsatz gesteigert']);
});

it('joins a word that wrapped at its hyphen', () => {
  expect(splitBullets('• Led a cross-\nfunctional team')).toEqual(['Led a cross-functional team']);
});

it('keeps the space after a dash that ends a wrapped line', () => {
  expect(splitBullets('• Led sales -\nup 12%')).toEqual(['Led sales - up 12%']);
});

it('joins the wrapped lines of a marked item', () => {
  expect(splitBullets('• Cut infections by\n38% in\ntwo years\n• Led')).toEqual([
    'Cut infections by 38% in two years',
    'Led',
  ]);
});

it('ends a marked item at an empty line', () => {
  expect(splitBullets('• Led\n\nBuilt\nShipped')).toEqual(['Led', 'Built', 'Shipped']);
});
