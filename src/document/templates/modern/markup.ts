import type { Block } from '../../blocks/block';
import { buildDefaultSectionBody } from '../../blocks/buildDefaultSectionBody';
import { buildEntryBlocks } from '../../blocks/buildEntryBlocks';
import { buildSkillGridBlocks } from '../../blocks/buildSkillBlocks';
import { getTextDirection } from '../../content/getTextDirection';
import type { ContentSection, Entry, NotedText, SectionTopic } from '../../content/resumeContent';
import { html, type Html } from '../../markup/html';
import { renderEntryFields } from '../../markup/renderEntryHeader';
import { renderMeteredSkill, type MeterShape } from '../../markup/renderMeter';
import { joinFields, type Row } from '../../markup/renderRow';
import { renderField, renderParagraph } from '../../markup/renderText';

const SKILL_COLUMN_COUNT = 4;

const getBarSegmentPath: MeterShape = (x) => `M${x} 0h9.4v10h-9.4z`;

/** Renders `aside` in the first of the four columns, and the fields across the other three. */
function renderAsideFirstRow({ fields, aside, directionText }: Row): Html {
  return html`<div class="row">
    <div class="row-aside">${renderField('row-aside-text', aside)}</div>
    <div class="row-main" dir="${getTextDirection(directionText)}">${joinFields(fields)}</div>
  </div>`;
}

function renderEntryHeader(entry: Entry, topic: SectionTopic): Html {
  const { title, subtitle, note } = renderEntryFields(entry);
  const row = { aside: entry.period, directionText: entry.title };
  if (topic === 'projects') return renderAsideFirstRow({ ...row, fields: [title, subtitle], aside: entry.note });
  if (topic !== 'education') return renderAsideFirstRow({ ...row, fields: [title, subtitle, note] });
  const lines = [title, joinFields([subtitle, note])].map((line) => html`<div>${line}</div>`);
  return renderAsideFirstRow({ ...row, fields: [html`${lines}`] });
}

function buildAchievementBlock({ text, note }: NotedText): Block {
  const content = renderAsideFirstRow({ fields: [renderParagraph(text)], aside: note, directionText: text });
  return { className: 'achievement', gap: 'line', content };
}

export function buildSectionBody(section: ContentSection): Block[] {
  switch (section.kind) {
    case 'entries':
      return buildEntryBlocks(section.entries, (entry) => renderEntryHeader(entry, section.topic));
    case 'skills':
      return buildSkillGridBlocks(section.groups, SKILL_COLUMN_COUNT, (skill) =>
        renderMeteredSkill(skill, getBarSegmentPath),
      );
    case 'achievements':
      return section.items.map(buildAchievementBlock);
    default:
      return buildDefaultSectionBody(section);
  }
}
