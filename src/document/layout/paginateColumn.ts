import { sum } from 'es-toolkit';
import type { Segment } from './groupSegments';

/** Returns the height of consecutive `segments` that start at the top of a page. */
export function getStackHeightPx(segments: Segment[]): number {
  return sum(segments.map((segment, index) => (index === 0 ? segment.pageTopHeightPx : segment.addedHeightPx)));
}

/** Fills each page with as many whole `groups` as fit in `columnHeightPx`, and returns the segments of each page. */
export function paginateColumn(groups: Segment[][], columnHeightPx: number): Segment[][] {
  const pages: Segment[][] = [];
  for (const group of groups) {
    const page = pages.at(-1);
    if (page && getStackHeightPx([...page, ...group]) <= columnHeightPx) page.push(...group);
    else pages.push([...group]);
  }
  return pages;
}
