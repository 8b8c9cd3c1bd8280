import { screen } from 'expo-router/testing-library';
import type { FakeServices } from '../../dev/services.fake';
import { getTemplate } from '../../src/document/templates/registry';
import { buildResume } from '../support/builders';
import {
  doublePressButton,
  fillField,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  waitForWrites,
} from '../support/renderApp';

async function listStoredResumes({ keyValueStore }: FakeServices) {
  await waitForWrites();
  return [...keyValueStore.entries].filter(([key]) => key.startsWith('resume:')).map(([, json]) => JSON.parse(json));
}

it.each([
  ['a blank title', '  ', 'Enter a title'],
  ['a title of 61 characters', 'x'.repeat(61), 'Shorten this to 60 characters or fewer'],
])('rejects %s', async (_description, title, expectedMessage) => {
  const services = await renderApp({ url: '/new-resume' });

  await fillField('Resume title', title);
  await pressButton('Create resume');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(await listStoredResumes(services)).toEqual([]);
});

it('describes the selected template', async () => {
  await renderApp({ url: '/new-resume' });

  await pressControl('radio', 'Executive');

  for (const text of ['6 of 7', 'Senior leaders', 'No photo']) expect(screen.getByText(text)).toBeOnTheScreen();
});

it('creates one empty resume on a double tap', async () => {
  const services = await renderApp({ url: '/new-resume' });
  await fillField('Resume title', 'Sales CV');

  await doublePressButton('Create resume');

  expect(await listStoredResumes(services)).toMatchObject([{ title: 'Sales CV', experience: [] }]);
});

it('turns on the example switch when opened by Start from an example', async () => {
  await renderApp();

  await pressButton('Start from an example');

  expect(screen.getByRole('switch', { name: 'Start with example text' })).toBeChecked();
});

it("fills in the selected template's example text, without an identity", async () => {
  const services = await renderApp({ url: '/new-resume' });
  const { headline } = getTemplate('intern').example.personal;

  await fillField('Resume title', 'Internship');
  await pressControl('radio', 'Intern');
  await pressControl('switch', 'Start with example text');
  await pressButton('Create resume');

  expect(await listStoredResumes(services)).toMatchObject([{ personal: { headline, fullName: '', photoUri: null } }]);
});

it('adds an example as a new resume, and leaves an existing one unchanged', async () => {
  const resume = buildResume();
  const services = await renderApp({ url: '/new-resume?example=1', resumes: [resume] });

  await fillField('Resume title', 'Example');
  await pressButton('Create resume');

  expect(await listStoredResumes(services)).toEqual([resume, expect.objectContaining({ title: 'Example' })]);
});

it('asks before discarding a typed title', async () => {
  await renderApp({ url: '/new-resume' });

  await fillField('Resume title', 'Sales CV');
  await pressButton('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

it('restores a typed title after the app is terminated', async () => {
  const services = await renderApp({ url: '/new-resume' });
  await fillField('Resume title', 'Sales CV');
  await waitForWrites();

  await restartApp(services, '/new-resume');

  expect(screen.getByLabelText('Resume title')).toHaveDisplayValue('Sales CV');
});
