import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { DARK_COLORS, LIGHT_COLORS } from './colors';

extend([a11yPlugin]);

const MIN_TEXT_CONTRAST = 4.5;

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s theme', (_themeName, colors) => {
  const { background, surface, surfaceVariant, previewBackground, elevation } = colors;
  const surfaceColors = [background, surface, surfaceVariant, previewBackground, elevation.level1, elevation.level2];

  it.each(['onSurface', 'onSurfaceVariant', 'primary', 'secondary', 'tertiary', 'warning', 'error'])(
    'has legible %s text on every surface',
    (token) => {
      const contrasts = surfaceColors.map((surfaceColor) => colord(colors[token]).contrast(surfaceColor));

      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  it.each([
    ['onPrimary', 'primary'],
    ['onError', 'error'],
    ['onPrimaryContainer', 'primaryContainer'],
    ['primary', 'primaryContainer'],
    ['onSecondaryContainer', 'secondaryContainer'],
    ['onTertiaryContainer', 'tertiaryContainer'],
    ['tertiary', 'tertiaryContainer'],
    ['onSuccessContainer', 'successContainer'],
    ['warning', 'warningContainer'],
    ['onErrorContainer', 'errorContainer'],
    ['error', 'errorContainer'],
    ['onSurfaceDisabled', 'surfaceDisabled'],
    ['inverseOnSurface', 'inverseSurface'],
    ['inversePrimary', 'inverseSurface'],
  ])('has legible %s text on %s', (textToken, fillToken) => {
    expect(colord(colors[textToken]).contrast(colors[fillToken])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
