import { setUpPreview } from '../support/browser/setUpPreview';
import { buildResume } from '../support/builders';

const openPreview = setUpPreview();

async function openDesktopPreview(options: Parameters<typeof openPreview>[0] = {}) {
  const page = await openPreview({ ...options, viewport: { width: 1280, height: 900 } });
  return { page, app: page.getByTitle('Hireleaf').contentFrame() };
}

it("gives the app a phone's width in a wide window", async () => {
  const { app } = await openDesktopPreview();

  expect(await app.getByText('No resumes yet').evaluate(() => window.innerWidth)).toBe(390);
});

it('gives the app the whole of a narrow window', async () => {
  const page = await openPreview({ viewport: { width: 360, height: 640 } });

  expect(await page.locator('#root').boundingBox()).toEqual({ x: 0, y: 0, width: 360, height: 640 });
});

it.each([
  ['Load the samples', 7],
  ['Load 100 resumes', 100],
  ['Load long text and full lists', 1],
])('"%s" seeds a library of %i', async (buttonLabel, resumeCount) => {
  const { page, app } = await openDesktopPreview();

  await page.getByRole('button', { name: buttonLabel }).click();

  expect(await app.getByText(/^\d+ on this phone$/).textContent()).toBe(`${resumeCount} on this phone`);
});

it('applies a changed mode to the running app', async () => {
  const { page, app } = await openDesktopPreview({ route: '/settings', resumes: [buildResume()] });
  await app.getByText('Paper size').waitFor();

  await page.getByLabel('Ads').selectOption('ready');
  await app.getByRole('tab', { name: 'Resumes' }).click();

  expect(await app.getByLabel('Advertisement').textContent()).toContain('Placeholder banner');
});
