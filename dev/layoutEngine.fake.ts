import type { BlockMeasurement, LayoutEngine } from '../src/document/layout/layoutEngine';

const CHARACTERS_PER_LINE = 100;
const DEFAULT_LINE_HEIGHT_PX = 18;
const GAP_PX = 6;

function estimateBlock(blockHtml: string, lineHeightPx: number): BlockMeasurement {
  const text = blockHtml.replace(/<[^>]*>/g, '').replace(/\s+/g, ' ');
  const lineCount = Math.max(1, Math.ceil(text.length / CHARACTERS_PER_LINE));
  return { gapPx: GAP_PX, heightPx: lineCount * lineHeightPx, lines: [] };
}

function listBlocks(pageHtml: string, tagName: string): string[] {
  const regionHtml = new RegExp(`<${tagName}[^]*</${tagName}>`).exec(pageHtml)?.[0] ?? '';
  return regionHtml.split(/(?=<div class="block )/).slice(1);
}

/** Estimates block heights from text length and the stylesheet's line height, for tests that have no browser. */
export function createFakeLayoutEngine(): LayoutEngine {
  return {
    async measureBlocks({ pageHtml, stylesheet }) {
      const lineHeightPx = Number(/--line-height: (\d+)px/.exec(stylesheet)?.[1] ?? DEFAULT_LINE_HEIGHT_PX);
      const estimateRegion = (tagName: string): BlockMeasurement[] =>
        listBlocks(pageHtml, tagName).map((blockHtml) => estimateBlock(blockHtml, lineHeightPx));
      return { main: [...estimateRegion('header'), ...estimateRegion('main')], sidebar: estimateRegion('aside') };
    },
  };
}
