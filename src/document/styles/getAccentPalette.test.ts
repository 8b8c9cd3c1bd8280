import { colord } from 'colord';
import { ACCENT_COLORS } from '../../domain/accentColors';
import { getAccentPalette } from './getAccentPalette';

it.each(Object.entries(ACCENT_COLORS))('leaves %s unchanged', (_name, color) => {
  expect(getAccentPalette(color).accent).toBe(color.toLowerCase());
});

it.each(['#FFFFFF', '#FFEE00', '#66CCFF'])('darkens %s to 4.5:1 on its tint', (color) => {
  const { accent, tint } = getAccentPalette(color);

  expect(colord(accent).contrast(tint)).toBeGreaterThanOrEqual(4.5);
});
