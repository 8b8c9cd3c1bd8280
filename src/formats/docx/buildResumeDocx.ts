import { Document, Footer, Packer, PageNumber, Paragraph, TextRun } from 'docx';
import type { Contact, ResumeContent } from '../../document/content/resumeContent';
import { getAccentPalette } from '../../document/styles/getAccentPalette';
import type { PaperSize } from '../../domain/settings';
import { createLinkParagraph, createParagraph } from './createParagraph';
import { createSectionParagraphs } from './createSectionParagraphs';
import { createBulletNumbering, createStyles, STYLE_IDS } from './docxStyles';

// Word recognizes a paper size only by these exact dimensions.
const PAGE_SIZE_TWIPS = { A4: { width: 11906, height: 16838 }, Letter: { width: 12240, height: 15840 } };
const MARGIN_TWIPS = { top: 960, right: 1080, bottom: 1080, left: 1080, footer: 540 };

const CONTACT_KINDS_BY_LINE: Contact['kind'][][] = [
  ['email', 'phone', 'address'],
  ['website', 'link'],
  ['dateOfBirth', 'nationality'],
];

/** Builds a one-column Word file of `content`, without its photo and signature images. */
export async function buildResumeDocx(
  content: ResumeContent,
  accentColor: string,
  paperSize: PaperSize,
): Promise<Uint8Array> {
  const { accent } = getAccentPalette(accentColor);
  const size = PAGE_SIZE_TWIPS[paperSize];
  const textWidthTwips = size.width - MARGIN_TWIPS.left - MARGIN_TWIPS.right;
  const sectionParagraphs = content.sections.flatMap((section) => createSectionParagraphs(section, textWidthTwips));
  const document = new Document({
    title: content.title,
    creator: content.fullName,
    lastModifiedBy: content.fullName,
    styles: createStyles(accent, content.language),
    numbering: createBulletNumbering(accent),
    sections: [
      {
        // `titlePage` leaves the first page without a page number.
        properties: { page: { size, margin: MARGIN_TWIPS }, titlePage: true },
        footers: { default: createPageNumberFooter() },
        children: [...createHeaderParagraphs(content), ...sectionParagraphs],
      },
    ],
  });
  // `toBuffer` and `toBlob` need Node's Buffer or a browser's Blob, and Hermes has neither.
  return new Uint8Array(await Packer.toArrayBuffer(document));
}

/** Contact details go in the body, because applicant tracking systems often skip a Word page header. */
function createHeaderParagraphs({ fullName, headline, contacts }: ResumeContent): Paragraph[] {
  const contactLines = CONTACT_KINDS_BY_LINE.map((kinds) => contacts.filter(({ kind }) => kinds.includes(kind)));
  return [
    createParagraph(fullName, { heading: 'Title' }),
    ...(headline ? [createParagraph(headline, { style: STYLE_IDS.headline })] : []),
    ...contactLines
      .filter((line) => line.length > 0)
      .map((line) => createLinkParagraph(line, fullName, { style: STYLE_IDS.contacts })),
  ];
}

function createPageNumberFooter(): Footer {
  const pageNumber = new TextRun({ children: [PageNumber.CURRENT, ' / ', PageNumber.TOTAL_PAGES] });
  return new Footer({ children: [new Paragraph({ style: STYLE_IDS.footer, children: [pageNumber] })] });
}
