import { splitByDirection } from './splitByDirection';

it('keeps text of one direction in one segment', () => {
  expect(splitByDirection('Cut costs by 5%.')).toEqual([{ text: 'Cut costs by 5%.', direction: 'ltr' }]);
});

it('keeps adjacent Latin words together inside an Arabic sentence', () => {
  expect(splitByDirection('مهندسة React Native.')).toEqual([
    { text: 'مهندسة ', direction: 'rtl' },
    { text: 'React Native', direction: 'ltr' },
    { text: '.', direction: 'rtl' },
  ]);
});
