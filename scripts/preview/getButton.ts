import type { Locator, Page } from 'playwright-core';

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}
