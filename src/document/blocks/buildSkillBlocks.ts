import { chunk } from 'es-toolkit';
import type { RatedSkill, SkillGroup } from '../content/resumeContent';
import { html, type Html } from '../markup/html';
import { renderField } from '../markup/renderText';
import type { Block } from './block';
import { buildCommaListBlock } from './buildCommaListBlock';

// A longer word, such as "Verhandlungsführung", would be split in a column of the full grid.
const MAX_NARROW_COLUMN_WORD_LENGTH = 16;

function hasLongWord({ skills }: SkillGroup): boolean {
  return skills.some(({ text }) => text.split(/[\s-]/).some((word) => word.length > MAX_NARROW_COLUMN_WORD_LENGTH));
}

/** Puts each group's name, if it has one, above the blocks that `buildBlocks` makes of its skills. */
export function buildSkillGroupBlocks(groups: SkillGroup[], buildBlocks: (skills: RatedSkill[]) => Block[]): Block[] {
  return groups.flatMap(({ name, skills }): Block[] => {
    const content = renderField('group-name', name);
    if (!content) return buildBlocks(skills);
    return [{ className: 'skill-group', gap: 'entry', content, keepWithNext: true }, ...buildBlocks(skills)];
  });
}

export function buildSkillGridBlocks(
  groups: SkillGroup[],
  maxColumnCount: number,
  renderSkill: (skill: RatedSkill) => Html,
): Block[] {
  // Without levels to line up, a grid of short groups is mostly empty cells.
  const isGrouped = groups.some(({ name }) => name !== '');
  const hasLevels = groups.some(({ skills }) => skills.some(({ level }) => level > 0));
  if (isGrouped && !hasLevels) return groups.map(({ name, skills }) => buildCommaListBlock(skills, name));

  const columnCount = groups.some(hasLongWord) ? maxColumnCount - 1 : maxColumnCount;
  const buildRowBlock = (skills: RatedSkill[]): Block => ({
    className: 'skill-row',
    gap: 'line',
    content: html`<div class="skill-grid" style="--column-count: ${columnCount}">${skills.map(renderSkill)}</div>`,
  });
  return buildSkillGroupBlocks(groups, (skills) => chunk(skills, columnCount).map(buildRowBlock));
}
