import { getTextDirection } from '../content/getTextDirection';
import type { NotedText } from '../content/resumeContent';
import { html, joinHtml } from '../markup/html';
import { renderField, renderNotedText } from '../markup/renderText';
import type { Block } from './block';

export function buildCommaListBlock(items: NotedText[], groupName = ''): Block {
  const direction = getTextDirection(groupName || (items[0]?.text ?? ''));
  const label = groupName && [renderField('group-name', `${groupName}:`), ' '];
  const list = joinHtml(items.map(renderNotedText), ', ');
  return {
    className: 'comma-list',
    gap: 'line',
    content: html`<p class="paragraph splittable" dir="${direction}">${label}${list}</p>`,
  };
}
