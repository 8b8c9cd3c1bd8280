import { createSampleSeedData } from '../../dev/seed/seedPresets';
import { findAccessibilityProblems } from '../../scripts/preview/findAccessibilityProblems';
import { setUpPreview } from '../support/browser/setUpPreview';

const openPreview = setUpPreview();

it.each([
  '/',
  '/new-resume',
  '/settings',
  '/resume/sample-modern',
  '/resume/sample-modern/personal',
  '/resume/sample-modern/photo',
  '/resume/sample-modern/template',
  '/resume/sample-modern/preview',
])('has no accessibility problem at %s on a small phone', async (route) => {
  const page = await openPreview({ ...createSampleSeedData(), route, viewport: { width: 360, height: 640 } });

  expect(await findAccessibilityProblems(page)).toEqual([]);
});

it.each([
  ['a control without a role', '<div tabindex="0" style="height: 48px">Save</div>', 'has no role'],
  ['a button without a name', '<div role="button" style="height: 48px"></div>', 'accessible name'],
  ['a switch without a state', '<div role="switch" style="height: 48px">Show</div>', 'Required ARIA attributes'],
  ['a small touch target', '<div role="button" style="height: 40px">Save</div>', '40 dp target'],
  ['low-contrast text', '<div style="color: #999; background: #fff">Save</div>', 'contrast'],
])('reports %s', async (_description, html, expectedText) => {
  const page = await openPreview();
  await page.setContent(`<div id="root">${html}</div>`);

  expect(await findAccessibilityProblems(page)).toEqual([expect.stringContaining(expectedText)]);
});
