import { screen } from 'expo-router/testing-library';
import { createFakeServices } from '../../dev/services.fake';
import { buildResume } from '../support/builders';
import { pressButton, renderApp, waitForWrites } from '../support/renderApp';

it('check 1: a fresh install shows the empty state and the Create button', async () => {
  await renderApp();

  expect(screen.getByText('No resumes yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create resume' })).toBeEnabled();
});

it('check 3: a resume without a name has Preview disabled and Personal details flagged', async () => {
  const resume = buildResume({ personal: { fullName: '' } });

  await renderApp({ resumes: [resume], url: `/resume/${resume.id}` });

  expect(screen.getByRole('button', { name: 'Preview' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Personal details' })).toHaveTextContent(/Full name is required/);
});

it('check 11: deleting a resume removes its card and its photo file', async () => {
  const services = createFakeServices();
  await services.documentFiles.writeFile('images/photo.jpg', 'photo bytes');
  const resume = buildResume({ title: 'Sales CV', personal: { photoUri: 'images/photo.jpg' } });
  await renderApp({ services, resumes: [resume] });

  await pressButton('Actions for Sales CV');
  await pressButton('Delete');
  await pressButton('Delete');
  await waitForWrites();

  expect(screen.getByText('No resumes yet')).toBeOnTheScreen();
  expect(await services.documentFiles.hasFile('images/photo.jpg')).toBe(false);
});
