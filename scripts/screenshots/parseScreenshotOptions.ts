import { parseArgs } from 'node:util';
import type { Scenario } from './scenario';

const VIEWPORTS = [
  { name: '390x844', width: 390, height: 844 },
  { name: '360x640', width: 360, height: 640 },
];

export type Viewport = (typeof VIEWPORTS)[number];

interface ScreenshotOptions {
  scenarios: Scenario[];
  viewports: Viewport[];
  shouldAudit: boolean;
}

function filterByName<Item extends { name: string }>(optionName: string, substring: string, items: Item[]): Item[] {
  const matchingItems = items.filter(({ name }) => name.includes(substring));
  if (matchingItems.length === 0) {
    throw new Error(`--${optionName} "${substring}" matches none of ${items.map(({ name }) => name).join(', ')}`);
  }
  return matchingItems;
}

/** Throws an error that names the option when `args` is invalid. */
export function parseScreenshotOptions(args: string[], allScenarios: Scenario[]): ScreenshotOptions {
  const { values } = parseArgs({
    args,
    options: {
      filter: { type: 'string', default: '' },
      viewport: { type: 'string', default: '' },
      audit: { type: 'boolean', default: false },
    },
  });
  return {
    scenarios: filterByName('filter', values.filter, allScenarios),
    viewports: filterByName('viewport', values.viewport, VIEWPORTS),
    shouldAudit: values.audit,
  };
}
