import { Tab, TextRun, type Paragraph } from 'docx';
import type { ContentSection, Entry, SkillGroup } from '../../document/content/resumeContent';
import { formatInlineList, formatLabeledValue, formatNotedText } from '../formatContent';
import { joinText } from '../joinText';
import { createLinkParagraph, createParagraph, createRuns, SEPARATOR } from './createParagraph';
import { BULLET_NUMBERING_REFERENCE, STYLE_IDS } from './docxStyles';

// In Word a character style cannot turn off the bold of its paragraph style; only the run itself can.
const PERIOD_RUN_OPTIONS = { style: STYLE_IDS.period, bold: false };

export function createSectionParagraphs(section: ContentSection, textWidthTwips: number): Paragraph[] {
  const body = createBodyParagraphs(section, textWidthTwips);
  return section.heading ? [createParagraph(section.heading, { heading: 'Heading1' }), ...body] : body;
}

function createBodyParagraphs(section: ContentSection, textWidthTwips: number): Paragraph[] {
  switch (section.kind) {
    case 'paragraph':
      return createProse(section.text);
    case 'entries':
      return section.entries.flatMap((entry) => createEntry(entry, textWidthTwips));
    case 'skills':
      return section.groups.map(createSkillGroup);
    case 'achievements':
      return section.items.map((item) => createBullet(formatNotedText(item)));
    case 'list':
      return createProse(formatInlineList(section.items));
    case 'declaration': {
      const facts = section.facts.map(formatLabeledValue).join(SEPARATOR);
      const closing = joinText([facts, section.signature?.name], '\n');
      const closingParagraphs = closing ? [createParagraph(closing, { style: STYLE_IDS.closing })] : [];
      return [...createProse(section.text), ...closingParagraphs];
    }
  }
}

function createEntry(entry: Entry, textWidthTwips: number): Paragraph[] {
  const { title, subtitle, period, note, link, description, bullets } = entry;
  const body = [...createProse(description), ...bullets.map(createBullet)];
  const bylineOptions = { style: STYLE_IDS.byline, keepNext: body.length > 0 };
  const byline = joinText([subtitle, note], SEPARATOR);
  const details = [
    ...(byline ? [createParagraph(byline, bylineOptions)] : []),
    ...(link ? [createLinkParagraph([link], title, bylineOptions)] : []),
    ...body,
  ];
  const periodRuns = period ? [new TextRun({ children: [new Tab()] }), ...createRuns(period, PERIOD_RUN_OPTIONS)] : [];
  const heading = createParagraph(title, {
    heading: 'Heading2',
    children: [...createRuns(title), ...periodRuns],
    tabStops: [{ type: 'right', position: textWidthTwips }],
    keepNext: details.length > 0,
  });
  return [heading, ...details];
}

function createSkillGroup({ name, skills }: SkillGroup): Paragraph {
  const label = name && `${name}: `;
  const skillList = formatInlineList(skills);
  const children = [...createRuns(label, { style: STYLE_IDS.label }), ...createRuns(skillList)];
  return createParagraph(label + skillList, { style: STYLE_IDS.body, children });
}

/** Creates a paragraph for each line of `text`. */
function createProse(text: string): Paragraph[] {
  return text
    .split('\n')
    .filter((line) => line.trim() !== '')
    .map((line) => createParagraph(line, { style: STYLE_IDS.body }));
}

function createBullet(text: string): Paragraph {
  const numbering = { reference: BULLET_NUMBERING_REFERENCE, level: 0 };
  return createParagraph(text, { style: STYLE_IDS.bullet, numbering });
}
