import { screen } from 'expo-router/testing-library';
import { buildExperience, buildResume, buildSettings, buildSkill, type ResumeOverrides } from '../support/builders';
import { fillField, pressButton, renderApp } from '../support/renderApp';

const contacts = { email: 'maya@example.com', phone: '555 0142' };
const buildJob = (...details: string[]) => buildExperience({ id: 'job', company: 'Acme', details });

function buildReadyResume(overrides: ResumeOverrides = {}) {
  const content = { personal: contacts, experience: [buildJob('Cut churn by 12%.')], skills: [buildSkill()] };
  return buildResume({ id: 'cv', ...content, ...overrides });
}

const openReview = (overrides?: ResumeOverrides) =>
  renderApp({ url: '/resume/cv/review', resumes: [buildReadyResume(overrides)] });

it('counts the findings in the Editor', async () => {
  await renderApp({ url: '/resume/cv', resumes: [buildReadyResume({ personal: { email: '', phone: '' } })] });

  expect(await screen.findByText('2 to fix')).toBeOnTheScreen();
});

it('opens from the Editor', async () => {
  await renderApp({ url: '/resume/cv', resumes: [buildReadyResume()] });

  await pressButton(/^Review/);

  expect(screen).toHavePathname('/resume/cv/review');
});

it('calls a resume without findings ready to send', async () => {
  await openReview();

  expect(await screen.findByText('Ready to send')).toBeOnTheScreen();
});

it('leads from a ready resume to Preview', async () => {
  await openReview();

  await pressButton('Preview and send');

  expect(screen).toHavePathname('/resume/cv/preview');
});

it('counts a missing image file as a finding', async () => {
  const resume = buildReadyResume({ templateId: 'modern', personal: { ...contacts, photoUri: 'images/missing.jpg' } });

  await renderApp({ url: '/resume/cv', resumes: [resume] });

  expect(await screen.findByText('1 to fix')).toBeOnTheScreen();
});

it('ignores a missing photo that the template does not print', async () => {
  await openReview({ templateId: 'executive', personal: { ...contacts, photoUri: 'images/missing.jpg' } });

  expect(screen.getByText('Ready to send')).toBeOnTheScreen();
});

it('opens the job form at the bullet of a finding', async () => {
  await openReview({ experience: [buildJob('Cut churn by 12%.', 'Responsible for billing.')] });

  await pressButton(/^Fix: Use an action verb/);

  expect(screen).toHavePathnameWithParams('/resume/cv/item/experience/job?focus=details.1.text');
});

it('drops a finding once its field is saved', async () => {
  await openReview({ personal: { ...contacts, email: '' } });
  await pressButton(/^Fix: Add your email/);

  await fillField('Email', 'maya@example.com');
  await pressButton('Save');

  expect(await screen.findByText('Ready to send')).toBeOnTheScreen();
});

it('opens the Style sheet when a few lines run on to a second page', async () => {
  const experience = Array.from({ length: 21 }, () =>
    buildExperience({ company: 'Acme', details: ['12% less churn.'] }),
  );
  const settings = buildSettings({ paperSize: 'A4' });
  await renderApp({ url: '/resume/cv/review', resumes: [buildReadyResume({ experience })], settings });

  await pressButton(/^Fix: Fit to one page/);

  expect(await screen.findByRole('switch', { name: /Fit to one page/ })).toBeOnTheScreen();
});

it('lists the remaining passed checks on request', async () => {
  await openReview({ skills: [] });
  expect(screen.queryByText('Bullets are short')).toBeNull();

  await pressButton(/^Show all/);

  expect(screen.getByText('Bullets are short')).toBeOnTheScreen();
});
