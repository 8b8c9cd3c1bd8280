import { difference } from 'es-toolkit';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { FONT_SUBSETS, getFontFileName } from '../../src/document/fonts/fontFaces';
import { TEMPLATES } from '../../src/document/templates/registry';

const FONT_FILE_PATTERN = /\.(ttf|otf|woff2?)$/;
const ICON_FONT_FILE_NAME = 'MaterialCommunityIcons.ttf';
const TYPOGRAPHY_PATH = path.join(__dirname, '../../src/theme/typography.ts');

function listDocumentFonts(): string[] {
  return TEMPLATES.flatMap(({ fontFaces, fallbackFontFaces = [] }) => [...fontFaces, ...fallbackFontFaces]).flatMap(
    (face) => FONT_SUBSETS.map((subset) => getFontFileName(face, subset)),
  );
}

/** Returns the font files in `sources` that are not the icon font, a template's font or named by the app's theme. */
export function findUnusedFonts(sources: string[]): string[] {
  const fileNames = sources.filter((source) => FONT_FILE_PATTERN.test(source)).map((source) => path.basename(source));
  // The theme is read as text because it imports React Native, which Node cannot load.
  const typographySource = readFileSync(TYPOGRAPHY_PATH, 'utf8');
  return difference(fileNames, [ICON_FONT_FILE_NAME, ...listDocumentFonts()]).filter(
    (fileName) => !typographySource.includes(path.parse(fileName).name),
  );
}
