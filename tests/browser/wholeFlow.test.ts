import type { Page } from 'playwright-core';
import { getButton } from '../../scripts/preview/getButton';
import { readPdf } from '../pdf/support/readPdf';
import { downloadFile } from '../../scripts/preview/fileTransfers';
import { setUpPreview } from '../support/browser/setUpPreview';

const openPreview = setUpPreview();

async function createLetter(page: Page) {
  await page.getByRole('tab', { name: 'Cover Letters' }).click();
  await getButton(page, 'Create cover letter').click();
  await getButton(page, 'Internship starter').click();
  await getButton(page, 'Save').click();
}

async function createResume(page: Page, fullName: string) {
  await page.getByRole('tab', { name: 'Resumes' }).click();
  await getButton(page, 'Create resume').click();
  await page.getByRole('textbox', { name: 'Resume title' }).fill('Sales CV');
  await getButton(page, 'Create resume').click();
  await getButton(page, 'Personal details').click();
  await page.getByRole('textbox', { name: 'Full name' }).fill(fullName);
  await getButton(page, 'Save').click();
}

async function emailLetter(page: Page, company: string) {
  await getButton(page, 'Email').click();
  await page.getByRole('textbox', { name: 'Company' }).fill(company);
  await page.getByRole('radio', { name: 'As attached PDF' }).click();
  await getButton(page, 'Open in mail app').click();
  return downloadFile(page.getByRole('dialog', { name: 'Mail composer' }).getByRole('link', { name: 'Cover_Letter' }));
}

it('goes from an empty app to a shared PDF and an emailed letter with no request beyond the dev server', async () => {
  const requestedUrls: string[] = [];
  const page = await openPreview({
    preparePage: (newPage) => newPage.context().on('request', (request) => requestedUrls.push(request.url())),
  });

  await createLetter(page);
  await createResume(page, 'Ira Novak');
  await getButton(page, 'Preview').click();
  const resumeFile = await downloadFile(getButton(page, 'Share'));
  const letterFile = await emailLetter(page, 'Acme');

  expect(resumeFile.fileName).toBe('Ira_Novak_Resume.pdf');
  expect((await readPdf(resumeFile.bytes)).text).toContain('Ira Novak');
  expect((await readPdf(letterFile.bytes)).text).toContain('I would like to join Acme as an intern.');
  const requestedOrigins = new Set(requestedUrls.map((url) => new URL(url).origin));
  expect([...requestedOrigins]).toEqual([new URL(page.url()).origin]);
});
