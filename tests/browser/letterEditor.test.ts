import { setUpPreview } from '../support/browser/setUpPreview';

const openPreview = setUpPreview();

it('leaves the cursor after an inserted placeholder, so typing continues there', async () => {
  const page = await openPreview({ route: '/letter/new' });
  const bodyField = page.getByRole('textbox', { name: 'Letter' });
  await bodyField.pressSequentially('I admire .');
  await bodyField.press('ArrowLeft');

  await page.getByRole('button', { name: 'Insert {company}' }).click();
  await page.keyboard.type(' greatly');

  expect(await bodyField.inputValue()).toBe('I admire {company} greatly.');
});
