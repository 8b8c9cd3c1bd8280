import { planQuickAdd } from './planQuickAdd';

it.each([
  ['SQL, Figma ,, Excel', ['SQL', 'Figma', 'Excel']],
  ['• SQL\r\n- Figma', ['SQL', 'Figma']],
  ['Office (Word, Excel), SQL', ['Office (Word, Excel)', 'SQL']],
  ['Cloud (AWS (S3, EC2), GCP), SQL', ['Cloud (AWS (S3, EC2), GCP)', 'SQL']],
  ['Office (Word\nSQL, Figma', ['Office (Word', 'SQL', 'Figma']],
  ['Improv :), Chess', ['Improv :)', 'Chess']],
  ['书法，围棋、摄影', ['书法', '围棋', '摄影']],
  ['Python; C++ | SQL • Git', ['Python', 'C++', 'SQL', 'Git']],
  ['SQL · Figma · Instal·lacions', ['SQL', 'Figma', 'Instal·lacions']],
  ['Office（Word，Excel）；SQL', ['Office（Word，Excel）', 'SQL']],
  ['Budgets over $1,000,000, SQL', ['Budgets over $1,000,000', 'SQL']],
  ['SQL, sql', ['SQL']],
  [' , ', []],
])('splits %j into %j', (text, expected) => {
  expect(planQuickAdd(text, [], 30)).toEqual({ acceptedNames: expected, rejectedNames: [] });
});

it('rejects a name that the list has in another letter case', () => {
  expect(planQuickAdd('sql, Figma', ['SQL'], 30)).toEqual({
    acceptedNames: ['Figma'],
    rejectedNames: ['sql'],
    errorMessage: 'Already in your list',
  });
});

it('returns an over-long name whole', () => {
  const name = 'x'.repeat(121);

  expect(planQuickAdd(name, [], 30).rejectedNames).toEqual([name]);
});

it('rejects the names beyond capacity', () => {
  expect(planQuickAdd('A, B, C', [], 2)).toEqual({ acceptedNames: ['A', 'B'], rejectedNames: ['C'] });
});
