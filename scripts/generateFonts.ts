// Writes the WOFF2 subsets and license texts in assets/fonts. Run it with `npm run generate:fonts`.
import { range } from 'es-toolkit';
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';
import {
  FONT_FACES,
  FONT_FAMILIES,
  FONT_SUBSETS,
  getFontFileName,
  NON_LATIN_PATTERN,
  type FontFace,
  type FontSubset,
} from '../src/document/fonts/fontFaces';

const OUTPUT_DIRECTORY = 'assets/fonts';
const SOURCE_BY_FAMILY = {
  'sprout-serif': { directory: 'node_modules/@expo-google-fonts/source-serif-4', prefix: 'SourceSerif4' },
  'sprout-sans': { directory: 'node_modules/@expo-google-fonts/source-sans-3', prefix: 'SourceSans3' },
  inter: { directory: 'node_modules/@expo-google-fonts/inter', prefix: 'Inter' },
  nunito: { directory: 'node_modules/@expo-google-fonts/nunito', prefix: 'Nunito' },
};
const NAME_BY_WEIGHT = { 300: 'Light', 400: 'Regular', 600: 'SemiBold', 700: 'Bold' };

// Latin Extended, combining marks, Greek, Cyrillic, Vietnamese, punctuation, currency signs and a few symbols.
const EXTENDED_PATTERN =
  /[\u0100-\u024f\u0259\u02bb\u02bc\u0300-\u04ff\u1e00-\u1eff\u2000-\u206f\u20a0-\u20bf№←↑→↓≈≤≥]/;

// The OFL forbids a reserved name in a modified font. The replacement has the same length, so no offset changes.
const RESERVED_NAME = 'Source';
const REPLACEMENT_NAME = 'Sprout';
const COPYRIGHT_NAME_ID = 0;

function getSubsetText(subset: FontSubset): string {
  return range(0x20, 0x2300)
    .map((codePoint) => String.fromCodePoint(codePoint))
    .filter(
      (character) => !NON_LATIN_PATTERN.test(character) || (subset === 'extended' && EXTENDED_PATTERN.test(character)),
    )
    .join('');
}

/** Replaces `RESERVED_NAME` in the UTF-16 records of the OpenType `name` table of `font`, except in the copyright. */
function replaceReservedName(font: Buffer): void {
  const encodeName = (name: string): Buffer => Buffer.from(name, 'utf16le').swap16();
  const tableOffset = font.readUInt32BE(font.indexOf('name') + 8);
  const storageOffset = tableOffset + font.readUInt16BE(tableOffset + 4);
  for (const recordIndex of range(font.readUInt16BE(tableOffset + 2))) {
    const recordOffset = tableOffset + 6 + recordIndex * 12;
    const nameId = font.readUInt16BE(recordOffset + 6);
    const textOffset = storageOffset + font.readUInt16BE(recordOffset + 10);
    const text = font.subarray(textOffset, textOffset + font.readUInt16BE(recordOffset + 8));
    const matchOffset = text.indexOf(encodeName(RESERVED_NAME));
    if (nameId !== COPYRIGHT_NAME_ID && matchOffset >= 0) text.set(encodeName(REPLACEMENT_NAME), matchOffset);
  }
}

async function writeSubsets(face: FontFace): Promise<void> {
  const { directory, prefix } = SOURCE_BY_FAMILY[face.family];
  const variant = `${face.weight}${NAME_BY_WEIGHT[face.weight]}${face.style === 'italic' ? '_Italic' : ''}`;
  const font = await readFile(`${directory}/${variant}/${prefix}_${variant}.ttf`);
  replaceReservedName(font);
  for (const subset of FONT_SUBSETS) {
    // Ligatures, contextual alternates and tabular figures corrupt the text extracted from a PDF.
    const content = await subsetFont(font, getSubsetText(subset), {
      targetFormat: 'woff2',
      keepFeatures: ['kern', 'mark', 'mkmk'],
      noHinting: true,
    });
    await writeFile(`${OUTPUT_DIRECTORY}/${getFontFileName(face, subset)}`, content);
  }
}

async function generateFonts(): Promise<void> {
  for (const face of Object.values(FONT_FACES)) await writeSubsets(face);
  for (const family of FONT_FAMILIES) {
    await copyFile(`${SOURCE_BY_FAMILY[family].directory}/LICENSE_FONT`, `${OUTPUT_DIRECTORY}/${family}-OFL.txt`);
  }
}

void generateFonts();
