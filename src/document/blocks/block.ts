import type { Html } from '../markup/html';

/** The unit of pagination. A block paints its own decoration, so it looks the same on any page. */
export interface Block {
  /** CSS classes of the block's element. */
  className: string;
  /** Which of the template's gaps precedes the block. */
  gap: 'none' | 'line' | 'entry' | 'heading' | 'section';
  content: Html;
  keepWithNext?: boolean;
}

/** The two columns paginate independently. Most templates leave the sidebar empty. */
export interface Columns<Item = Block> {
  main: Item[];
  sidebar: Item[];
}

export const HEADER_BLOCK_CLASS = 'header-block';
