import type { Block } from '../../blocks/block';
import { buildDefaultSectionBody } from '../../blocks/buildDefaultSectionBody';
import { buildSkillGridBlocks } from '../../blocks/buildSkillBlocks';
import type { Contact, ContentSection } from '../../content/resumeContent';
import { html, type Html } from '../../markup/html';
import { renderContactStacks, renderTextContact } from '../../markup/renderContacts';
import { renderNotedText } from '../../markup/renderText';

const SKILL_COLUMN_COUNT = 3;

export function renderContacts(contacts: Contact[]): Html[] {
  return renderContactStacks(contacts, { renderContact: renderTextContact });
}

export function buildSectionBody(section: ContentSection): Block[] {
  if (section.kind !== 'skills') return buildDefaultSectionBody(section);
  return buildSkillGridBlocks(
    section.groups,
    SKILL_COLUMN_COUNT,
    (skill) => html`<div>${renderNotedText(skill)}</div>`,
  );
}
