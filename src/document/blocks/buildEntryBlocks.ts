import { MAX_LENGTH } from '../../domain/limits';
import { getTextDirection } from '../content/getTextDirection';
import type { Entry } from '../content/resumeContent';
import { html, type Html } from '../markup/html';
import { renderLink, renderParagraph, renderText } from '../markup/renderText';
import type { Block } from './block';

export function renderBullet(text: string, { isSplittable }: { isSplittable: boolean }): Html {
  const content = html`<span class="marker">•</span><span>${renderText(text)}</span>`;
  return html`<p class="paragraph bullet ${isSplittable && 'splittable'}" dir="${getTextDirection(text)}">
    ${content}
  </p>`;
}

function buildBulletBlocks(bullets: string[]): Block[] {
  return bullets.map((text, index) => ({
    className: index === bullets.length - 1 ? 'entry-bullet last-bullet' : 'entry-bullet',
    gap: 'line',
    // A bullet moves to the next page whole, unless an import made it longer than the form allows.
    content: renderBullet(text, { isSplittable: text.length > MAX_LENGTH.detail }),
    // A job that is split carries at least two bullets to the next page.
    keepWithNext: index === bullets.length - 2,
  }));
}

function renderEntry(entry: Entry, renderHeader: (entry: Entry) => Html): Html {
  const { link, title, description } = entry;
  const linkLine = link && html`<p class="entry-link" dir="${getTextDirection(title)}">${renderLink(link)}</p>`;
  return html`${renderHeader(entry)}${linkLine}${renderParagraph(description)}`;
}

export function buildEntryBlocks(entries: Entry[], renderHeader: (entry: Entry) => Html): Block[] {
  return entries.flatMap((entry): Block[] => [
    {
      className: entry.bullets.length > 0 ? 'entry has-bullets' : 'entry',
      gap: 'entry',
      content: renderEntry(entry, renderHeader),
      keepWithNext: entry.bullets.length > 0,
    },
    ...buildBulletBlocks(entry.bullets),
  ]);
}
