import type { Block } from '../../blocks/block';
import { buildDefaultSectionBody } from '../../blocks/buildDefaultSectionBody';
import { buildEntryBlocks } from '../../blocks/buildEntryBlocks';
import { buildSkillGridBlocks } from '../../blocks/buildSkillBlocks';
import type { ContentSection, Entry } from '../../content/resumeContent';
import type { Translation } from '../../content/translations/translation';
import { html, type Html } from '../../markup/html';
import { renderEntryFields, renderOneLineHeader } from '../../markup/renderEntryHeader';
import { getDotPath, renderMeteredSkill } from '../../markup/renderMeter';
import { renderField } from '../../markup/renderText';

const SKILL_COLUMN_COUNT = 3;

function renderEducationRow(entry: Entry): Html {
  const { title, subtitle } = renderEntryFields(entry);
  return html`<div class="table-row">
    <div>
      <div>${title}</div>
      <div>${subtitle}</div>
    </div>
    <div class="table-period">${entry.period}</div>
    <div class="table-grade">${renderField('grade', entry.note)}</div>
  </div>`;
}

/** A column that no entry fills has no label. */
function buildEducationTable(entries: Entry[], { labels }: Translation): Block[] {
  const content = html`<div class="table-row">
    <div>${labels.qualification}</div>
    <div>${entries.some(({ period }) => period) && labels.period}</div>
    <div class="table-grade">${entries.some(({ note }) => note) && labels.grade}</div>
  </div>`;
  return [
    { className: 'table-header', gap: 'none', content, keepWithNext: true },
    ...buildEntryBlocks(entries, renderEducationRow),
  ];
}

export function buildSectionBody(section: ContentSection, translation: Translation): Block[] {
  if (section.kind === 'skills') {
    return buildSkillGridBlocks(section.groups, SKILL_COLUMN_COUNT, (skill) => renderMeteredSkill(skill, getDotPath));
  }
  if (section.kind === 'entries' && section.topic === 'education') {
    return buildEducationTable(section.entries, translation);
  }
  if (section.kind === 'entries' && section.topic === 'experience') {
    return buildEntryBlocks(section.entries, renderOneLineHeader);
  }
  return buildDefaultSectionBody(section);
}
