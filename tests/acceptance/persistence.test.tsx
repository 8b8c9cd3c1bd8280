import { screen } from 'expo-router/testing-library';
import { buildCoverLetter, buildResume } from '../support/builders';
import { fillField, pressButton, pressControl, renderApp, restartApp, waitForWrites } from '../support/renderApp';

it('check 12: an edited resume is still present after a restart', async () => {
  const services = await renderApp({ resumes: [buildResume({ id: 'sales' })], url: '/resume/sales/personal' });
  await fillField('Full name', 'Ira Novak');
  await pressButton('Save');
  await waitForWrites();

  await restartApp(services, '/resume/sales');

  expect(screen.getByText('Ira Novak')).toBeOnTheScreen();
});

it('check 12: an edited cover letter is still present after a restart', async () => {
  const services = await renderApp({ coverLetters: [buildCoverLetter({ id: 'product' })], url: '/letter/product' });
  await fillField('Title', 'Referral from Sam');
  await pressButton('Save');
  await waitForWrites();

  await restartApp(services, '/letters');

  expect(screen.getByText('Referral from Sam')).toBeOnTheScreen();
});

it('check 12: a changed setting is still present after a restart', async () => {
  const services = await renderApp({ url: '/settings' });
  await pressControl('radio', 'Dark');
  await waitForWrites();

  await restartApp(services, '/settings');

  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});
