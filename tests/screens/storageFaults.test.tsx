import { screen } from 'expo-router/testing-library';
import { createFakeServices } from '../../dev/services.fake';
import { buildResume } from '../support/builders';
import { fillField, pressButton, renderApp, restartApp, waitForWrites } from '../support/renderApp';

const resumes = [buildResume({ id: 'sales', title: 'Sales CV' })];

it('restores the draft of a form that was open when the app was terminated', async () => {
  const services = await renderApp({ resumes, url: '/resume/sales/personal' });
  await fillField('City', 'Montréal');
  await waitForWrites();

  await restartApp(services, '/resume/sales/personal');

  expect(screen.getByLabelText('City')).toHaveDisplayValue('Montréal');
});

it('exports the new name, beside a visible error, while writes fail', async () => {
  const services = createFakeServices({ keyValueStore: 'failing' });
  await renderApp({ services, resumes, url: '/resume/sales' });
  await pressButton('Personal details');
  await fillField('Full name', 'Ira Novak');
  await pressButton('Save');
  await waitForWrites();

  await pressButton('Preview');
  await pressButton('Share');

  expect(screen.getByText('Could not save your changes.')).toBeOnTheScreen();
  expect(services.shareSheet.sharedFiles).toMatchObject([{ text: expect.stringContaining('Ira Novak') }]);
});

it('exports a resume whose photo file is missing', async () => {
  const resume = buildResume({ personal: { photoUri: 'images/missing.jpg' } });
  const services = await renderApp({ resumes: [resume], url: `/resume/${resume.id}/preview` });

  await pressButton('Share');

  expect(services.shareSheet.sharedFiles).toHaveLength(1);
});

it('undoes an import during which the app was terminated, and says so', async () => {
  const services = createFakeServices();
  const values = { resumeIds: ['sales'], coverLetterIds: [], replacedSettings: null };
  services.keyValueStore.entries.set('draft:import:journal', JSON.stringify({ schemaVersion: 1, values }));

  await renderApp({ services, resumes });

  expect(screen.queryByText('Sales CV')).not.toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(/import was interrupted/);
});
