import type { Columns } from '../blocks/block';
import type { Template } from '../templates/template';
import { NON_LATIN_PATTERN, type FontFace, type FontSubset } from './fontFaces';

/** Selects the smallest font files that cover the text of `columns`. */
export function selectFonts(template: Template, columns: Columns): { subset: FontSubset; faces: FontFace[] } {
  const { fontFaces, fallbackFontFaces = [] } = template;
  const hasNonLatinText = [...columns.main, ...columns.sidebar].some(({ content }) =>
    NON_LATIN_PATTERN.test(content.markup),
  );
  return hasNonLatinText
    ? { subset: 'extended', faces: [...fontFaces, ...fallbackFontFaces] }
    : { subset: 'latin', faces: fontFaces };
}
