import { buildResume } from '../../../tests/support/builders';
import {
  addCustomSection,
  moveSection,
  removeCustomSection,
  renameSection,
  toggleSectionVisibility,
} from './sectionOperations';

it('shows a hidden section again', () => {
  const resume = buildResume({ hiddenSections: ['hobbies', 'photo'] });

  expect(toggleSectionVisibility(resume, 'hobbies').hiddenSections).toEqual(['photo']);
});

it('moves a section to a later index', () => {
  const resume = buildResume({ sectionOrder: ['objective', 'experience', 'skills'] });

  expect(moveSection(resume, 0, 2).sectionOrder).toEqual(['experience', 'skills', 'objective']);
});

it('restores the default heading for an empty heading', () => {
  const resume = buildResume({ headingBySectionId: { objective: 'Summary' } });

  expect(renameSection(resume, 'objective', '').headingBySectionId).toEqual({});
});

it('leaves no reference to a removed section', () => {
  const resume = buildResume();
  const withSection = addCustomSection(resume, 'custom-1', 'custom');
  const withReferences = toggleSectionVisibility(renameSection(withSection, 'custom-1', 'Courses'), 'custom-1');

  expect(removeCustomSection(withReferences, 'custom-1')).toEqual(resume);
});
