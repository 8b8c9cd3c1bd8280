import type { ContentSection, NotedText } from '../content/resumeContent';
import { html } from '../markup/html';
import { renderDeclaration } from '../markup/renderDeclaration';
import { renderProjectHeader, renderStackedHeader } from '../markup/renderEntryHeader';
import { renderRow } from '../markup/renderRow';
import { renderParagraph } from '../markup/renderText';
import type { Block } from './block';
import { buildCommaListBlock } from './buildCommaListBlock';
import { buildEntryBlocks, renderBullet } from './buildEntryBlocks';

function buildAchievementBlock({ text, note }: NotedText): Block {
  const content = renderRow({
    fields: [renderBullet(text, { isSplittable: false })],
    aside: note,
    directionText: text,
  });
  return { className: 'achievement', gap: 'line', content };
}

/** Builds the blocks beneath a section's heading. A template calls this for every section that it does not restyle. */
export function buildDefaultSectionBody(section: ContentSection): Block[] {
  switch (section.kind) {
    case 'paragraph':
      return [{ className: 'text', gap: 'line', content: html`${renderParagraph(section.text)}` }];
    case 'entries':
      return buildEntryBlocks(
        section.entries,
        section.topic === 'projects' ? renderProjectHeader : renderStackedHeader,
      );
    case 'skills':
      return section.groups.map(({ name, skills }) => buildCommaListBlock(skills, name));
    case 'achievements':
      return section.items.map(buildAchievementBlock);
    case 'list':
      return [buildCommaListBlock(section.items)];
    case 'declaration':
      return [{ className: 'declaration', gap: 'line', content: renderDeclaration(section) }];
  }
}
