import axe, { type AxeResults, type RunOptions } from 'axe-core';
import type { Page } from 'playwright-core';
import { MIN_TOUCH_TARGET } from '../../src/theme/tokens';

const AXE_OPTIONS: RunOptions = {
  runOnly: ['wcag2a', 'wcag2aa'],
  // These two rules concern the tab order of a browser, which a phone does not have.
  rules: { 'scrollable-region-focusable': { enabled: false }, 'aria-hidden-focus': { enabled: false } },
  resultTypes: ['violations'],
  iframes: false,
};

const CONTROL_SELECTOR = '#root :is([tabindex="0"], [role=button], input, textarea):not([aria-hidden=true] *)';

async function findAxeViolations(page: Page): Promise<string[]> {
  if (!(await page.evaluate('"axe" in window'))) await page.addScriptTag({ content: axe.source });
  const violations = await page.evaluate<AxeResults['violations']>(
    `axe.run('#root', ${JSON.stringify(AXE_OPTIONS)}).then((results) => results.violations)`,
  );
  return violations.flatMap(({ help, nodes }) => nodes.map(({ html }) => `${help}: ${html}`));
}

async function findControlProblems(page: Page): Promise<string[]> {
  const controls = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((elements: HTMLElement[]) =>
      elements.map((element) => ({
        name: element.ariaLabel ?? element.innerText,
        hasRole: element.matches('[role], input, textarea'),
        size: Math.min(element.offsetWidth, element.offsetHeight),
      })),
    );
  return [
    ...controls.filter(({ hasRole }) => !hasRole).map(({ name }) => `Control "${name}" has no role`),
    ...controls
      .filter(({ size }) => size < MIN_TOUCH_TARGET)
      .map(({ name, size }) => `Control "${name}" has a ${size} dp target; expected at least ${MIN_TOUCH_TARGET}`),
  ];
}

/** Describes each missing role, name or state, small touch target and low-contrast text on the current screen. */
export async function findAccessibilityProblems(page: Page): Promise<string[]> {
  return [...(await findAxeViolations(page)), ...(await findControlProblems(page))];
}
