import { colord, extend, type Colord } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

extend([a11yPlugin]);

const MIN_CONTRAST_RATIO = 4.5;
const DARKEN_STEP = 0.02;
const WHITE_CHANNEL = 255;
const BLACK_CHANNEL = 0;

/** Opaque colors, because transparency reorders the text extracted from a PDF. */
interface AccentPalette {
  accent: string;
  tint: string;
  border: string;
  shade: string;
  /** A lighter accent for rules and tracks that are drawn on the accent itself. */
  highlight: string;
}

function blendWithGray(color: Colord, grayChannel: number, grayShare: number): string {
  const { r, g, b } = color.toRgb();
  const blendChannel = (channel: number): number => channel + (grayChannel - channel) * grayShare;
  return colord({ r: blendChannel(r), g: blendChannel(g), b: blendChannel(b) }).toHex();
}

function getTint(color: Colord): string {
  return blendWithGray(color, WHITE_CHANNEL, 0.9);
}

/** Derives a document's colors from `accentColor`, which is darkened until text in it is readable on its own tint. */
export function getAccentPalette(accentColor: string): AccentPalette {
  let accent = colord(accentColor);
  while (accent.contrast(getTint(accent)) < MIN_CONTRAST_RATIO) accent = colord(accent.darken(DARKEN_STEP).toHex());
  return {
    accent: accent.toHex(),
    tint: getTint(accent),
    border: blendWithGray(accent, WHITE_CHANNEL, 0.72),
    shade: blendWithGray(accent, BLACK_CHANNEL, 0.3),
    highlight: blendWithGray(accent, WHITE_CHANNEL, 0.26),
  };
}
