import { screen } from 'expo-router/testing-library';
import { getTemplate } from '../../src/document/templates/registry';
import { ACCENT_COLORS } from '../../src/domain/accentColors';
import { buildResume, buildSkill } from '../support/builders';
import { pressControl, readStoredResume, renderApp } from '../support/renderApp';

const RESUME = buildResume({ templateId: 'classic', skills: [buildSkill()] });

function renderChooser(resume = RESUME) {
  return renderApp({ resumes: [resume], url: `/resume/${resume.id}/template` });
}

it('applies a template with its default accent at once', async () => {
  const services = await renderChooser();

  await pressControl('radio', 'Modern');

  expect(screen.getByRole('radio', { name: 'Modern' })).toBeChecked();
  expect(await readStoredResume(services, RESUME.id)).toMatchObject({
    templateId: 'modern',
    accentColor: getTemplate('modern').defaultAccentColor,
  });
});

it('keeps a chosen accent when the template changes', async () => {
  const services = await renderChooser();

  await pressControl('radio', 'Forest');
  await pressControl('radio', 'Modern');

  expect((await readStoredResume(services, RESUME.id)).accentColor).toBe(ACCENT_COLORS.Forest);
});

it('leaves the resume unchanged when its own template is pressed', async () => {
  const services = await renderChooser();

  await pressControl('radio', 'Classic');

  expect(await readStoredResume(services, RESUME.id)).toEqual(RESUME);
});

it.each(['Compact', 'Executive'])('marks %s with the No photo badge', async (name) => {
  await renderChooser();

  expect(screen.getByRole('radio', { name })).toHaveTextContent(/No photo/);
});

it.each([
  ['a name', buildResume({ personal: { fullName: '' }, skills: [buildSkill()] })],
  ['content', buildResume()],
])('shows sample pages for a resume without %s', async (_description, resume) => {
  await renderChooser(resume);

  expect(screen.getByText('Samples until you add your content')).toBeOnTheScreen();
});
