/** Marks a string as CSS, so that Prettier formats it and editors highlight it. Never interpolate user text. */
export const css = String.raw;

/** Returns the `font-size` and `line-height` declarations for a size and a leading, at the document's scale. */
export type SetType = (sizePt: number, leadingPt?: number) => string;

export type StylesheetFactory = (setType: SetType) => string;
