import { setUpPreview } from '../support/browser/setUpPreview';
import { waitUntilOpen } from '../support/browser/waitUntilOpen';
import { buildResume } from '../support/builders';

const openPreview = setUpPreview();

it('shrinks the first page to stay above the Style sheet on a small phone', async () => {
  const resume = buildResume();
  const page = await openPreview({
    resumes: [resume],
    route: `/resume/${resume.id}/preview?sheet=style`,
    viewport: { width: 360, height: 640 },
  });
  const doneButton = page.getByRole('button', { name: 'Done' });

  await waitUntilOpen(doneButton);

  const [pageBottom, sheetContentTop] = await Promise.all([
    page
      .getByTestId('html-view')
      .nth(1)
      .evaluate((view) => view.getBoundingClientRect().bottom),
    doneButton.evaluate((button) => button.getBoundingClientRect().top),
  ]);
  expect(pageBottom).toBeLessThan(sheetContentTop);
});
