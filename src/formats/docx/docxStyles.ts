import type { INumberingOptions, IParagraphStyleOptions, IStylesOptions } from 'docx';

// Word measures font sizes in half-points, border widths in eighths of a point, and other lengths in twips (1/20 pt).

export const BULLET_NUMBERING_REFERENCE = 'resume-bullets';

export const STYLE_IDS = {
  headline: 'Subtitle',
  contacts: 'Contacts',
  byline: 'Byline',
  body: 'BodyText',
  bullet: 'ListBullet',
  closing: 'Closing',
  footer: 'Footer',
  period: 'Period',
  label: 'Label',
} as const;

const TEXT_COLOR = '1D2127';
const MUTED_TEXT_COLOR = '565D68';
// The file embeds no font, so it names one that Windows, macOS, iOS and Google Docs all have.
const FONT = 'Arial';

const PARAGRAPH_STYLES: IParagraphStyleOptions[] = [
  { id: STYLE_IDS.headline, name: 'Subtitle', run: { size: 24 }, paragraph: { spacing: { after: 80 } } },
  {
    id: STYLE_IDS.contacts,
    name: 'Contacts',
    run: { size: 19, color: MUTED_TEXT_COLOR },
    paragraph: { spacing: { after: 20 } },
  },
  { id: STYLE_IDS.byline, name: 'Byline', run: { color: MUTED_TEXT_COLOR }, paragraph: { spacing: { after: 40 } } },
  { id: STYLE_IDS.body, name: 'Body Text', paragraph: { spacing: { after: 60 } } },
  { id: STYLE_IDS.bullet, name: 'List Bullet', paragraph: { spacing: { after: 30 }, keepLines: true } },
  { id: STYLE_IDS.closing, name: 'Closing', paragraph: { spacing: { before: 200 }, keepLines: true } },
  {
    id: STYLE_IDS.footer,
    name: 'footer',
    run: { size: 18, color: MUTED_TEXT_COLOR },
    paragraph: { alignment: 'right' },
  },
];

/** All formatting lives in named styles, so that the user can restyle the whole file in Word. */
export function createStyles(accentColor: string, languageTag: string): IStylesOptions {
  return {
    default: {
      document: {
        run: { font: FONT, size: 20, color: TEXT_COLOR, language: { value: languageTag } },
        paragraph: { spacing: { line: 264, lineRule: 'auto' } },
      },
      title: { run: { size: 48, bold: true, color: accentColor } },
      heading1: {
        run: { size: 21, bold: true, allCaps: true, characterSpacing: 12, color: accentColor },
        paragraph: {
          outlineLevel: 0,
          keepNext: true,
          spacing: { before: 280, after: 100 },
          border: { bottom: { style: 'single', size: 6, space: 2, color: accentColor } },
        },
      },
      heading2: {
        run: { size: 21, bold: true, color: TEXT_COLOR },
        paragraph: { outlineLevel: 1, spacing: { before: 140 } },
      },
      hyperlink: { run: { color: accentColor } },
    },
    paragraphStyles: [
      { id: 'Normal', name: 'Normal', quickFormat: true },
      ...PARAGRAPH_STYLES.map((style) => ({ ...style, basedOn: 'Normal', quickFormat: true })),
    ],
    characterStyles: [
      { id: STYLE_IDS.period, name: 'Period', run: { size: 19, color: MUTED_TEXT_COLOR } },
      { id: STYLE_IDS.label, name: 'Label', run: { bold: true } },
    ],
  };
}

export function createBulletNumbering(accentColor: string): INumberingOptions {
  const style = { run: { color: accentColor }, paragraph: { indent: { left: 280, hanging: 220 } } };
  return {
    config: [{ reference: BULLET_NUMBERING_REFERENCE, levels: [{ level: 0, format: 'bullet', text: '•', style }] }],
  };
}
