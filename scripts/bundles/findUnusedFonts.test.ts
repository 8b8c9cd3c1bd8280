import { findUnusedFonts } from './findUnusedFonts';

it.each(['MaterialCommunityIcons.ttf', 'Inter_400Regular.ttf', 'nunito-latin-700-normal.woff2'])(
  'accepts %s',
  (fileName) => {
    expect(findUnusedFonts([fileName])).toEqual([]);
  },
);

it.each(['Ionicons.ttf', 'Inter_100Thin.ttf', 'nunito-latin-300-normal.woff2'])('reports %s', (fileName) => {
  expect(findUnusedFonts([fileName])).toEqual([fileName]);
});
