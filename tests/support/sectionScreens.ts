import { fireEvent, screen } from 'expo-router/testing-library';
import { TextInput } from 'react-native';
import { getSectionHref } from '../../src/components/navigation/getSectionHref';
import { getSectionLabels } from '../../src/components/resume/sectionLabels';
import type { Resume } from '../../src/domain/resume/resumeSchema';
import { PINNED_SECTION_KEYS } from '../../src/domain/resume/sectionIds';
import { buildResume, type ResumeOverrides } from './builders';
import { advanceTime, pressButton, pressControl, readStoredResume, renderApp } from './renderApp';

/** Launches the app at the section with `title` of a new resume. The Editor is beneath it. */
export async function openSection(title: string, overrides: ResumeOverrides = {}, otherResumes: Resume[] = []) {
  const resume = buildResume(overrides);
  const editorUrl = `/resume/${resume.id}`;
  const sectionId = [...PINNED_SECTION_KEYS, ...resume.sectionOrder].find(
    (id) => getSectionLabels(resume, id).title === title,
  );
  if (!sectionId) throw new Error(`The resume has no section with title "${title}"`);

  getFocusMock().mockClear();
  const services = await renderApp({ resumes: [resume, ...otherResumes], url: getSectionHref(resume.id, sectionId) });
  return { services, editorUrl, readResume: () => readStoredResume(services, resume.id) };
}

/** Replaces the text of the field with this label without leaving the field. */
export async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

export async function pressReturnKey(label: string) {
  fireEvent(screen.getByLabelText(label), 'submitEditing');
  await advanceTime(0);
}

/** Sets a month field to a year from 2016 to 2031 and, when given, a month such as "May". */
export async function pickMonth(label: string, year: number, monthName?: string) {
  await pressButton(label);
  await pressButton('Year list');
  await pressControl('radio', String(year));
  await pressControl('radio', monthName ? `${monthName} ${year}` : 'Year only');
  await pressButton('Done');
}

export async function pressMenuAction(itemLabel: string, actionLabel: string) {
  await pressButton(`Actions for ${itemLabel}`);
  await pressButton(actionLabel);
}

// React Native's Jest preset gives all text inputs one mock `focus` method.
function getFocusMock() {
  return jest.mocked(TextInput.prototype.focus);
}

export function getFocusedFieldLabel(): string | undefined {
  const input = getFocusMock().mock.contexts.at(-1) as TextInput | undefined;
  return input?.props['aria-label'];
}
