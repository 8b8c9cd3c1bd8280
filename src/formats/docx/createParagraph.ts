import {
  ExternalHyperlink,
  Paragraph,
  TextRun,
  type IParagraphOptions,
  type IRunOptions,
  type ParagraphChild,
} from 'docx';
import { getTextDirection } from '../../document/content/getTextDirection';
import type { Link } from '../../document/content/resumeContent';
import { splitByDirection } from './splitByDirection';

export const SEPARATOR = ' · ';

/** Creates the runs of `text` with its line breaks. */
export function createRuns(text: string, options?: IRunOptions): TextRun[] {
  return text.split(/(\n)/).flatMap((line) => {
    if (line === '\n') return new TextRun({ break: 1 });
    return splitByDirection(line).map(
      (segment) => new TextRun({ ...options, text: segment.text, rightToLeft: segment.direction === 'rtl' }),
    );
  });
}

/** Creates a paragraph in the direction of `text`. It holds `text`, unless `options` has other `children`. */
export function createParagraph(text: string, options: IParagraphOptions): Paragraph {
  return new Paragraph({
    ...options,
    children: options.children ?? createRuns(text),
    bidirectional: getTextDirection(text) === 'rtl',
  });
}

/** Phone numbers and addresses always read left to right; the paragraph only aligns with `headingText`. */
export function createLinkParagraph(links: Link[], headingText: string, options: IParagraphOptions): Paragraph {
  return new Paragraph({
    ...options,
    children: links.flatMap((link, index) => [...createRuns(index > 0 ? SEPARATOR : ''), ...createLinkRuns(link)]),
    alignment: getTextDirection(headingText) === 'rtl' ? 'right' : undefined,
  });
}

function createLinkRuns({ text, url }: Link): ParagraphChild[] {
  if (!url) return createRuns(text);
  return [new ExternalHyperlink({ link: url, children: [new TextRun({ text, style: 'Hyperlink' })] })];
}
