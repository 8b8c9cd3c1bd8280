import { partition } from 'es-toolkit';
import { HEADER_BLOCK_CLASS, type Block, type Columns } from '../blocks/block';
import { html, type Html } from '../markup/html';
import type { Template } from '../templates/template';

function renderBlock({ className, gap, content }: Block): Html {
  return html`<div class="block gap-${gap} ${className}"><div class="block-content">${content}</div></div>`;
}

/** Renders one page box. Parsers read the source order, which is header, sidebar, main column. */
export function renderPage({ main, sidebar }: Columns, template: Template): Html {
  const [headerBlocks, mainBlocks] = partition(main, ({ className }) => className === HEADER_BLOCK_CLASS);
  return html`<div class="page">
    ${headerBlocks.length > 0 && html`<header class="page-header">${headerBlocks.map(renderBlock)}</header>`}
    ${template.sidebar && html`<aside class="sidebar">${sidebar.map(renderBlock)}</aside>`}
    <main class="main">${mainBlocks.map(renderBlock)}</main>
  </div>`;
}
