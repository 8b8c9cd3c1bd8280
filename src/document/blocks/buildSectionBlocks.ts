import type { ContentSection } from '../content/resumeContent';
import type { Translation } from '../content/translations/translation';
import { html, type Html } from '../markup/html';
import { renderField } from '../markup/renderText';
import type { Template } from '../templates/template';
import type { Block } from './block';

/** Puts `heading`, unless it is empty, above `bodyBlocks`, and starts them with the section gap. */
export function prependHeading(heading: string, bodyBlocks: Block[], icon?: Html): Block[] {
  const firstGap = heading ? 'heading' : 'section';
  const blocks = bodyBlocks.map((block, index): Block => (index === 0 ? { ...block, gap: firstGap } : block));
  if (!heading) return blocks;
  const content = html`<h2 class="heading">${icon}${renderField('heading-text', heading)}</h2>`;
  return [{ className: 'heading-block', gap: 'section', content, keepWithNext: true }, ...blocks];
}

/** Builds the heading and body of `section`. Every block has the class `topic-{topic}`. */
export function buildSectionBlocks(section: ContentSection, template: Template, translation: Translation): Block[] {
  const bodyBlocks = template.buildSectionBody(section, translation);
  const blocks = prependHeading(section.heading, bodyBlocks, template.renderHeadingIcon?.(section.topic));
  return blocks.map((block) => ({ ...block, className: `${block.className} topic-${section.topic}` }));
}
