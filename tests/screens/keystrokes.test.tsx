import { screen } from 'expo-router/testing-library';
import { TextInput } from 'react-native';
import { buildCoverLetter, buildExperience, buildResume } from '../support/builders';
import { renderApp } from '../support/renderApp';
import { typeText } from '../support/sectionScreens';

const job = buildExperience({ details: ['Led a team of six', 'Cut costs by 18%'] });
const resume = buildResume({ experience: [job] });
const letter = buildCoverLetter();

/** Types `text` into the field with `label` and lists the text inputs that receive new props. */
async function listRerenderedFields(label: string, text: string): Promise<string[]> {
  const previousProps = screen.UNSAFE_getAllByType(TextInput).map(({ props }) => props);
  await typeText(label, text);
  return screen
    .UNSAFE_getAllByType(TextInput)
    .filter(({ props }) => !previousProps.includes(props))
    .map(({ props }) => props['aria-label']);
}

it.each([
  { label: 'Full name', url: `/resume/${resume.id}/personal` },
  { label: 'Bullet 2', url: `/resume/${resume.id}/item/experience/${job.id}` },
  { label: 'Letter', url: `/letter/${letter.id}` },
  { label: 'Subject', url: `/resume/${resume.id}/email` },
  { label: 'Addressee', url: `/resume/${resume.id}/email` },
])('re-renders only its own field for a keystroke in $label', async ({ label, url }) => {
  await renderApp({ resumes: [resume], coverLetters: [letter], url });
  // The first edit also enables the discard guard, which can re-render the screen once.
  await typeText(label, 'a');

  expect(await listRerenderedFields(label, 'ab')).toEqual([label]);
});

it.each([
  { label: 'Email', url: `/resume/${resume.id}/personal` },
  { label: 'Bullet 2', url: `/resume/${resume.id}/item/experience/${job.id}` },
])('re-renders only its own field for the first keystroke in $label', async ({ label, url }) => {
  await renderApp({ resumes: [resume], url });

  expect(await listRerenderedFields(label, 'a')).toEqual([label]);
});
