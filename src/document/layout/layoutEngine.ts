import { z } from 'zod';
import type { LoadedFont } from '../fonts/fontFaces';
import { LAYOUT_PAGE_SCRIPT } from './layoutPageScript';

const blockMeasurementSchema = z.object({
  /** The space above the block. It is dropped at the top of a page. */
  gapPx: z.number(),
  heightPx: z.number(),
  /** The lines of the block's splittable paragraph. `textOffset` counts in the text of the whole block. */
  lines: z.array(z.object({ textOffset: z.number(), centerYPx: z.number() })),
});

const measurementsSchema = z.object({
  main: z.array(blockMeasurementSchema),
  sidebar: z.array(blockMeasurementSchema),
});

export type BlockMeasurement = z.infer<typeof blockMeasurementSchema>;
export type Measurements = z.infer<typeof measurementsSchema>;

export interface MeasureRequest {
  fonts: LoadedFont[];
  language: string;
  stylesheet: string;
  /** One page element that holds every block of the document. */
  pageHtml: string;
  /** Lines are reported only for a paragraph that has at least this many. */
  minSplitLineCount: number;
}

export interface LayoutEngine {
  measureBlocks(request: MeasureRequest): Promise<Measurements>;
}

/** The page that a host loads once and keeps. Each request replaces only its stylesheet and body. */
export const LAYOUT_PAGE_HTML = `<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=816" />
    <style></style>
    <script>${LAYOUT_PAGE_SCRIPT}</script>
  </head>
  <body></body>
</html>`;

/**
 * Creates the engine for one loaded copy of `LAYOUT_PAGE_HTML`. `evaluateScript` evaluates an expression in that page
 * and resolves to its awaited value. Each font is sent once, so a host that reloads the page needs a new engine.
 */
export function createLayoutEngine(evaluateScript: (expression: string) => Promise<unknown>): LayoutEngine {
  const loadedFileNames = new Set<string>();
  return {
    async measureBlocks(request) {
      const fonts = request.fonts.filter(({ fileName }) => !loadedFileNames.has(fileName));
      const result = await evaluateScript(`measureBlocks(${JSON.stringify({ ...request, fonts })})`);
      for (const { fileName } of fonts) loadedFileNames.add(fileName);
      return measurementsSchema.parse(result);
    },
  };
}
