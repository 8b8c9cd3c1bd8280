import { screen } from 'expo-router/testing-library';
import { TextInput } from 'react-native';
import { buildCoverLetter, buildExperience, buildResume } from '../support/builders';
import { renderApp } from '../support/renderApp';
import { typeText } from '../support/sectionScreens';

const job = buildExperience({ details: ['Led a team of six', 'Cut costs by 18%'] });
const resume = buildResume({ experience: [job] });
const letter = buildCoverLetter();

/** Types one more character into the field with `label` and lists the text inputs that receive new props. */
async function listRerenderedFields(label: string): Promise<string[]> {
  // The first edit also arms the discard guard, which re-renders the screen once.
  await typeText(label, 'a');
  const previousProps = screen.UNSAFE_getAllByType(TextInput).map(({ props }) => props);
  await typeText(label, 'ab');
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

  expect(await listRerenderedFields(label)).toEqual([label]);
});
