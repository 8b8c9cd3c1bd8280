import { addDays } from 'date-fns/addDays';
import { screen } from 'expo-router/testing-library';
import { createFakeServices } from '../../dev/services.fake';
import { buildResume, NOW } from '../support/builders';
import { mockAppState } from '../support/mockAppState';
import { fillField, pressButton, readStoredResume, renderApp } from '../support/renderApp';

async function openMenu(resume = buildResume(), services = createFakeServices()) {
  await renderApp({ services, resumes: [resume] });
  await pressButton(`Actions for ${resume.title}`);
  return services;
}

async function openMenuOfResumeWithPhoto() {
  const services = createFakeServices();
  await services.documentFiles.writeFile('images/photo.jpg', 'photo bytes');
  return openMenu(buildResume({ personal: { photoUri: 'images/photo.jpg' } }), services);
}

it('lists the most recently edited resume first', async () => {
  const older = buildResume({ title: 'Older CV', updatedAt: '2026-03-01T10:00:00.000Z' });
  const newer = buildResume({ title: 'Newer CV', updatedAt: '2026-04-01T10:00:00.000Z' });

  await renderApp({ resumes: [older, newer] });

  expect(screen.getAllByText(/ CV$/).map((title) => title.props.children)).toEqual(['Newer CV', 'Older CV']);
});

it('shows the template, edit date and progress on a card', async () => {
  const resume = buildResume({ title: 'Sales CV', templateId: 'modern', updatedAt: '2020-12-28T12:00:00.000Z' });

  await renderApp({ resumes: [resume] });

  expect(screen.getByRole('button', { name: 'Sales CV' })).toHaveTextContent(
    /Modern template.*Edited 2\d Dec 2020.*1 of 13 sections/,
  );
});

it('updates the edit date when the app returns to the foreground on the next day', async () => {
  const emitAppState = mockAppState();
  await renderApp({ resumes: [buildResume({ updatedAt: NOW.toISOString() })] });
  jest.setSystemTime(addDays(NOW, 1));

  await emitAppState('active');

  expect(screen.getByText('Edited yesterday')).toBeOnTheScreen();
});

it('opens the Editor from a card', async () => {
  const resume = buildResume({ title: 'Sales CV' });
  await renderApp({ resumes: [resume] });

  await pressButton('Sales CV');

  expect(screen).toHavePathname(`/resume/${resume.id}`);
});

it('mounts web views only for the first cards of a long list', async () => {
  await renderApp({ resumes: Array.from({ length: 30 }, () => buildResume()) });

  expect(screen.getAllByTestId('html-view', { includeHiddenElements: true })).toHaveLength(4);
});

it('renames a resume', async () => {
  const resume = buildResume();
  const services = await openMenu(resume);

  await pressButton('Rename');
  await fillField('Resume title', '  Bank roles ');
  await pressButton('Save');

  expect((await readStoredResume(services, resume.id)).title).toBe('Bank roles');
});

it('rejects an empty title', async () => {
  await openMenu();

  await pressButton('Rename');
  await fillField('Resume title', '   ');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a title');
});

it('adds a duplicate under a new title', async () => {
  await openMenu(buildResume({ title: 'Sales CV' }));

  await pressButton('Duplicate');

  expect(screen.getByRole('button', { name: 'Sales CV (copy)' })).toBeOnTheScreen();
});

it('gives a duplicate its own image file', async () => {
  const services = await openMenuOfResumeWithPhoto();

  await pressButton('Duplicate');

  expect(await services.documentFiles.listDirectory('images')).toHaveLength(2);
});

it('reports full storage when the images of a duplicate cannot be copied', async () => {
  const services = await openMenuOfResumeWithPhoto();
  services.modes.fileStore = 'full';

  await pressButton('Duplicate');

  expect(screen.getByText('Storage is full. Free up space to duplicate the resume.')).toBeOnTheScreen();
  expect(screen.getByText('1 on this phone')).toBeOnTheScreen();
});

it('keeps a resume when its deletion is cancelled', async () => {
  await openMenu(buildResume({ title: 'Sales CV' }));

  await pressButton('Delete');
  await pressButton('Cancel');

  expect(screen.getByRole('button', { name: 'Sales CV' })).toBeOnTheScreen();
});

it('offers no preview of a resume without a name', async () => {
  await openMenu(buildResume({ personal: { fullName: '' } }));

  expect(screen.getByRole('button', { name: 'Open' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Preview PDF' })).toBeNull();
});
