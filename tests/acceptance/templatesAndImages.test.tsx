import { screen } from 'expo-router/testing-library';
import { buildExperience, buildResume, buildSkill } from '../support/builders';
import { renderImageScreen } from '../support/imageScreens';
import { fillField, pressButton, pressControl, readStoredResume, renderApp } from '../support/renderApp';

it('check 2: creating a resume opens the Editor, and going back shows one card', async () => {
  await renderApp();

  await pressButton('Create resume');
  await fillField('Resume title', 'Sales CV');
  await pressControl('radio', 'Modern');
  await pressButton('Create resume');
  expect(screen.getByRole('button', { name: 'Personal details' })).toBeOnTheScreen();
  await pressButton('Back');

  expect(screen.getAllByText('Sales CV')).toHaveLength(1);
  expect(screen.getByText(/Modern template/)).toBeOnTheScreen();
});

it('check 6: switching from classic to two-column changes the layout and keeps the content', async () => {
  const resume = buildResume({
    experience: [buildExperience({ company: 'Fernhill Market' })],
    skills: [buildSkill({ name: 'Forecasting' })],
  });
  const services = await renderApp({ resumes: [resume], url: `/resume/${resume.id}` });
  await pressButton('Preview');
  const classicHtml = (await screen.findByTestId('html-view')).props.html;
  await pressButton('Back');

  await pressButton(/^Template/);
  await pressControl('radio', 'Two-column');
  await pressButton('Back');
  await pressButton('Preview');

  const twoColumnHtml = (await screen.findByTestId('html-view')).props.html;
  expect(classicHtml).not.toMatch(/class="[^"]*sidebar/);
  expect(twoColumnHtml).toMatch(/class="[^"]*sidebar/);
  for (const text of ['Maya Okonedo', 'Fernhill Market', 'Forecasting']) expect(twoColumnHtml).toContain(text);
  const { personal, experience, skills, sectionOrder } = resume;
  expect(await readStoredResume(services, resume.id)).toMatchObject({ personal, experience, skills, sectionOrder });
});

it('check 8: tapping the photo with gallery permission denied explains it and links to settings', async () => {
  const services = await renderImageScreen('photo');
  services.modes.galleryPermission = 'denied';

  await pressButton('Add photo');
  await pressButton('Open settings');

  expect(screen.getByText('Photo access is off')).toBeOnTheScreen();
  expect(services.systemSettings.openCount).toBe(1);
});
