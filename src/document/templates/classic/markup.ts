import { sortBy, sumBy } from 'es-toolkit';
import type { Block } from '../../blocks/block';
import { buildDefaultSectionBody } from '../../blocks/buildDefaultSectionBody';
import { buildSkillGridBlocks } from '../../blocks/buildSkillBlocks';
import type { Contact, ContentSection } from '../../content/resumeContent';
import type { Html } from '../../markup/html';
import { partitionContacts, renderContactLine } from '../../markup/renderContacts';
import { renderMeteredSkill, type MeterShape } from '../../markup/renderMeter';

const SKILL_COLUMN_COUNT = 3;
const CONTACT_ORDER: Contact['kind'][] = ['address', 'phone', 'email', 'website', 'link'];
const MAX_CONTACT_LINE_LENGTH = 90;

const getDiamondPath: MeterShape = (x) => `M${x + 1} 5l4-4 4 4-4 4z`;

/** Starts a new line before one gets long enough to wrap, which would leave a separator at its end. */
function breakIntoLines(contacts: Contact[]): Contact[][] {
  const lines: Contact[][] = [];
  for (const contact of contacts) {
    const line = lines.at(-1);
    if (line && sumBy([...line, contact], ({ text }) => text.length) <= MAX_CONTACT_LINE_LENGTH) line.push(contact);
    else lines.push([contact]);
  }
  return lines;
}

export function renderContacts(contacts: Contact[]): Html[] {
  const { channels, personalDetails } = partitionContacts(contacts);
  const orderedChannels = sortBy(channels, [({ kind }) => CONTACT_ORDER.indexOf(kind)]);
  return [orderedChannels, personalDetails].flatMap(breakIntoLines).map(renderContactLine);
}

export function buildSectionBody(section: ContentSection): Block[] {
  if (section.kind !== 'skills') return buildDefaultSectionBody(section);
  return buildSkillGridBlocks(section.groups, SKILL_COLUMN_COUNT, (skill) => renderMeteredSkill(skill, getDiamondPath));
}
