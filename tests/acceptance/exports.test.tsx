import { screen } from 'expo-router/testing-library';
import { createFakeServices } from '../../dev/services.fake';
import { buildCoverLetter, buildExperience, buildHobby, buildResume } from '../support/builders';
import { fillField, pressButton, pressControl, renderApp } from '../support/renderApp';
import { renderResumeRoute } from '../support/renderResumeRoute';

it('check 5: a job marked as current prints "Present"', async () => {
  const job = buildExperience({ endMonth: '2022-02', current: false });
  const resume = buildResume({ experience: [job] });
  const { shareSheet } = await renderResumeRoute(`item/experience/${job.id}`, { resume });

  await pressControl('switch', 'I currently work here');
  await pressButton('Save');
  await pressButton('Preview');
  await pressButton('Share');

  expect(shareSheet.sharedFiles[0]?.text).toMatch(/Jan\s2020\s–\sPresent/);
});

it('check 7: hiding Hobbies removes its heading from the PDF', async () => {
  const hobbies = ['Rowing', 'Chess', 'Jazz'].map((text) => buildHobby({ text }));
  const { shareSheet } = await renderResumeRoute('', { resume: buildResume({ hobbies }) });
  await pressButton('Preview');
  await pressButton('Share');
  await pressButton('Back');

  await pressControl('switch', /Hobbies/);
  await pressButton('Preview');
  await pressButton('Share');

  expect(shareSheet.sharedFiles.map(({ text }) => text.includes('Hobbies'))).toEqual([true, false]);
});

it('check 9: the composer gets the letter with "Acme" filled in and the resume PDF', async () => {
  const letter = buildCoverLetter({ addressee: '', company: '', body: 'I would love to join {company}.' });
  const { mailComposer } = await renderResumeRoute('preview', { coverLetters: [letter] });

  await pressButton('Email');
  await fillField('Company', 'Acme');
  await pressButton('Open in mail app');

  expect(mailComposer.messages).toMatchObject([
    {
      body: 'I would love to join Acme.',
      attachments: [{ fileName: 'Maya_Okonedo_Resume.pdf', mimeType: 'application/pdf' }],
    },
  ]);
});

it('check 10: without a network the share sheet gets the PDF and the ad slot is hidden', async () => {
  const services = createFakeServices({ ads: 'unreachable' });
  await renderApp({ services, resumes: [buildResume({ title: 'Sales CV' })] });

  await pressButton('Actions for Sales CV');
  await pressButton('Preview PDF');
  await pressButton('Share');

  expect(services.shareSheet.sharedFiles).toMatchObject([{ fileName: 'Maya_Okonedo_Resume.pdf' }]);
  expect(screen.queryByLabelText('Advertisement', { includeHiddenElements: true })).toBeNull();
});
