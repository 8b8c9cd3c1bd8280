import { once } from 'es-toolkit';
import { createLayoutEngine, LAYOUT_PAGE_HTML, type LayoutEngine } from '../../src/document/layout/layoutEngine';
import { simulateMode, type StandInModes } from '../standInModes';

function loadLayoutFrame(): Promise<HTMLIFrameElement> {
  const frame = Object.assign(document.createElement('iframe'), {
    className: 'layout-frame',
    srcdoc: LAYOUT_PAGE_HTML,
  });
  document.body.append(frame);
  return new Promise((resolve) => frame.addEventListener('load', () => resolve(frame)));
}

/** Measures in an invisible iframe, which loads on the first request. */
export function createBrowserLayoutEngine(modes: StandInModes): LayoutEngine {
  const getLayoutFrame = once(loadLayoutFrame);
  return createLayoutEngine(async (expression) => {
    await simulateMode(modes.layoutEngine, 'measureBlocks');
    const { contentDocument } = await getLayoutFrame();
    return contentDocument?.defaultView?.eval(expression);
  });
}
