/** Sprout Sans and Sprout Serif are subsets of Source Sans 3 and Source Serif 4, whose name "Source" is reserved. */
export const FONT_FAMILIES = ['sprout-serif', 'sprout-sans', 'inter', 'nunito'] as const;

export interface FontFace {
  family: (typeof FONT_FAMILIES)[number];
  weight: 300 | 400 | 600 | 700;
  style: 'normal' | 'italic';
}

export const FONT_FACES = {
  serifLight: { family: 'sprout-serif', weight: 300, style: 'normal' },
  serifRegular: { family: 'sprout-serif', weight: 400, style: 'normal' },
  serifItalic: { family: 'sprout-serif', weight: 400, style: 'italic' },
  serifSemiBold: { family: 'sprout-serif', weight: 600, style: 'normal' },
  sansRegular: { family: 'sprout-sans', weight: 400, style: 'normal' },
  sansSemiBold: { family: 'sprout-sans', weight: 600, style: 'normal' },
  interRegular: { family: 'inter', weight: 400, style: 'normal' },
  interSemiBold: { family: 'inter', weight: 600, style: 'normal' },
  nunitoRegular: { family: 'nunito', weight: 400, style: 'normal' },
  nunitoBold: { family: 'nunito', weight: 700, style: 'normal' },
} satisfies Record<string, FontFace>;

/** Each face has a small file for Western European text, and one that adds other Latin, Greek and Cyrillic letters. */
export const FONT_SUBSETS = ['latin', 'extended'] as const;

export type FontSubset = (typeof FONT_SUBSETS)[number];

/** Matches a character that the `latin` subset leaves out. */
export const NON_LATIN_PATTERN = /[^\t\n\u0020-\u00ffŒœŸ\u2010-\u2027‹›€™−]/;

/** A face with its file content, under the CSS family name of its subset. */
export interface LoadedFont extends Pick<FontFace, 'weight' | 'style'> {
  cssFamily: string;
  fileName: string;
  base64: string;
}

export function getCssFamily(family: FontFace['family'], subset: FontSubset): string {
  return `${family}-${subset}`;
}

/** Returns the name of the face's file in assets/fonts. */
export function getFontFileName({ family, weight, style }: FontFace, subset: FontSubset): string {
  return `${family}-${subset}-${weight}-${style}.woff2`;
}
