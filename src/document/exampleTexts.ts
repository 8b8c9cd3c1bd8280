import { listExampleTexts } from '../domain/review/checks/findExampleText';
import { createDefaultSettings } from '../domain/settings';
import { createExampleResume } from './createExampleResume';
import { TEMPLATES } from './templates/registry';

// Only the text of these resumes is read, so their settings, IDs and dates are arbitrary.
const exampleResumes = TEMPLATES.map((template) =>
  createExampleResume('', template, createDefaultSettings(null), { createId: () => '', now: new Date(0) }),
);

/** The texts of all templates' examples that a user has to replace. */
export const EXAMPLE_TEXTS: ReadonlySet<string> = new Set(exampleResumes.flatMap(listExampleTexts));
