/** Marks a string as CSS, so that Prettier formats it and editors highlight it. Never interpolate user text. */
export const css = String.raw;

/** Returns a `font-size` declaration, and a `line-height` if `leadingPt` is given, at the document's scale. */
export type FontScaler = (sizePt: number, leadingPt?: number) => string;

export type StylesheetFactory = (scaleFont: FontScaler) => string;
