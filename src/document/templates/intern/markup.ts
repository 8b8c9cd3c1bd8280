import type { Block } from '../../blocks/block';
import { buildDefaultSectionBody } from '../../blocks/buildDefaultSectionBody';
import { buildSkillGroupBlocks } from '../../blocks/buildSkillBlocks';
import type { ContentSection, RatedSkill, SectionTopic } from '../../content/resumeContent';
import { html, joinHtml, type Html } from '../../markup/html';
import { getCirclePath, renderIcon } from '../../markup/renderIcon';
import { getDotPath, renderMeteredSkill } from '../../markup/renderMeter';

const PEN_PATH = 'M4 20l1-5L16 4l4 4L9 19z';

const ICON_PATH_BY_TOPIC: Record<SectionTopic, string> = {
  objective: [9, 4.5, 0.5].map((radius) => getCirclePath(12, 12, radius)).join(''),
  experience: 'M3 8h18v12H3zM9 8V4h6v4M3 13h18',
  education: 'M2 9l10-5 10 5-10 5zM6 12v5c4 3 8 3 12 0v-5',
  projects: 'M3 9l9-5 9 5-9 5zM3 15l9 5 9-5',
  skills: 'M13 2L5 14h6l-1 8 9-12h-6z',
  achievements: 'M12 3l2.8 5.8 6.2.9-4.5 4.4 1.1 6.2-5.6-3-5.6 3 1.1-6.2L3 9.7l6.2-.9z',
  languages: 'M6 4h12a3 3 0 0 1 3 3v7a3 3 0 0 1-3 3h-7l-4 4v-4H6a3 3 0 0 1-3-3V7a3 3 0 0 1 3-3z',
  hobbies: 'M12 21C6 17 3 13 3 9a4.6 4.6 0 0 1 9-1.5A4.6 4.6 0 0 1 21 9c0 4-3 8-9 12z',
  declaration: PEN_PATH,
  signature: PEN_PATH,
  certifications: `${getCirclePath(12, 9, 6)}M8 14l-1 8 5-3 5 3-1-8`,
  volunteering: 'M12 21v-9M12 15c-6 0-8-3-8-8 5 0 8 2 8 8zM12 12c0-6 3-8 8-8 0 5-2 8-8 8z',
  publications: 'M12 7c-2-2-5-2-9-2v13c4 0 7 0 9 2 2-2 5-2 9-2V5c-4 0-7 0-9 2zM12 7v13',
  references: `${getCirclePath(12, 8, 4)}M4 21c1-8 15-8 16 0`,
  custom: 'M6 3h12v18l-6-5-6 5z',
};

export function renderHeadingIcon(topic: SectionTopic): Html {
  return renderIcon(ICON_PATH_BY_TOPIC[topic]);
}

function buildChipBlocks(skills: RatedSkill[]): Block[] {
  const chips = skills.map((skill) => renderMeteredSkill(skill, getDotPath));
  return [{ className: 'skill-chips', gap: 'line', content: html`<p class="splittable">${joinHtml(chips, ' ')}</p>` }];
}

export function buildSectionBody(section: ContentSection): Block[] {
  return section.kind === 'skills'
    ? buildSkillGroupBlocks(section.groups, buildChipBlocks)
    : buildDefaultSectionBody(section);
}
