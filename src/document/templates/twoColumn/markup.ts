import { upperFirst } from 'es-toolkit';
import { MAX_SKILL_LEVEL } from '../../../domain/resume/itemSchemas';
import type { Block } from '../../blocks/block';
import { buildDefaultSectionBody } from '../../blocks/buildDefaultSectionBody';
import { prependHeading } from '../../blocks/buildSectionBlocks';
import { buildSkillGroupBlocks } from '../../blocks/buildSkillBlocks';
import { getTranslation } from '../../content/getTranslation';
import type { Contact, ContentSection, NotedText, RatedSkill, ResumeContent } from '../../content/resumeContent';
import { html, type Html } from '../../markup/html';
import { partitionContacts, renderContactStacks } from '../../markup/renderContacts';
import { renderFact } from '../../markup/renderDeclaration';
import { renderField } from '../../markup/renderText';
import type { TemplateSidebar } from '../template';

function buildPersonalDetailBlocks({ contacts, language }: ResumeContent): Block[] {
  const { labels } = getTranslation(language);
  const blocks = partitionContacts(contacts).personalDetails.map(({ kind, value }): Block => {
    const label = kind === 'dateOfBirth' ? labels.dateOfBirth : labels.nationality;
    return { className: 'personal-detail', gap: 'entry', content: renderFact({ label, value }) };
  });
  return blocks.length > 0 ? prependHeading(labels.personalDetails, blocks) : [];
}

function buildHeaderBlocks(content: ResumeContent, photo: Html | null): Block[] {
  const photoBlocks: Block[] = photo ? [{ className: 'photo-block', gap: 'none', content: photo }] : [];
  return [...photoBlocks, ...buildPersonalDetailBlocks(content)];
}

function buildListItemBlock({ text, note }: NotedText): Block {
  const fields = [renderField('item-text', text), renderField('item-note', upperFirst(note))];
  return { className: 'sidebar-item', gap: 'line', content: html`<div class="item-row">${fields}</div>` };
}

function buildSkillBlock(skill: RatedSkill): Block {
  if (skill.level === 0) return buildListItemBlock(skill);
  const content = html`<div>${renderField('skill-name', skill.text)}</div>
    <div class="bar-track"><div class="bar" style="width: ${(100 * skill.level) / MAX_SKILL_LEVEL}%"></div></div>`;
  return { className: 'sidebar-item', gap: 'line', content };
}

export const sidebar: TemplateSidebar = {
  widthMm: 68,
  gutterMm: 10,
  topics: ['skills', 'languages', 'hobbies'],
  buildHeaderBlocks,
};

export function renderContacts(contacts: Contact[]): Html[] {
  return renderContactStacks(partitionContacts(contacts).channels, { maxStackCount: 2 });
}

export function buildSectionBody(section: ContentSection): Block[] {
  if (section.kind === 'skills') return buildSkillGroupBlocks(section.groups, (skills) => skills.map(buildSkillBlock));
  return section.kind === 'list' ? section.items.map(buildListItemBlock) : buildDefaultSectionBody(section);
}
