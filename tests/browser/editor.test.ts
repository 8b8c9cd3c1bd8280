import { dragByTouch } from '../../scripts/preview/dragByTouch';
import { setUpPreview } from '../support/browser/setUpPreview';
import { waitUntilOpen } from '../support/browser/waitUntilOpen';
import { buildResume } from '../support/builders';

const ROW_HEIGHT = 60;

const openPreview = setUpPreview();
const resume = buildResume();

function openEditor() {
  return openPreview({ route: `/resume/${resume.id}`, resumes: [resume], hasTouch: true });
}

it('reorders sections by a touch drag', async () => {
  const page = await openEditor();

  await dragByTouch(page.getByLabel('Reorder Experience'), { y: -ROW_HEIGHT });

  await page.getByText(/Experience.*Objective/).waitFor();
  const firstHandle = page.getByLabel(/^Reorder /).first();
  expect(await firstHandle.getAttribute('aria-label')).toBe('Reorder Experience');
});

it('reorders sections from the menu that a press on a handle opens', async () => {
  const page = await openEditor();

  // A browser follows a touch with a click, which can land on the new backdrop.
  await page.getByLabel('Reorder Experience').click();
  await page.getByRole('button', { name: 'Move up' }).tap();

  await page.getByText(/Experience.*Objective/).waitFor();
  const firstHandle = page.getByLabel(/^Reorder /).first();
  expect(await firstHandle.getAttribute('aria-label')).toBe('Reorder Experience');
});

it('closes a sheet by a downward swipe', async () => {
  const page = await openEditor();
  await page.getByRole('button', { name: 'Add section' }).tap();
  const sheetTitle = page.getByRole('heading', { name: 'Add section' });
  await waitUntilOpen(sheetTitle);

  await dragByTouch(sheetTitle, { y: 300 });

  await sheetTitle.waitFor({ state: 'detached' });
  expect(await page.getByRole('button', { name: 'Preview' }).isVisible()).toBe(true);
});
