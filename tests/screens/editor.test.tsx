import { fireEvent, screen } from 'expo-router/testing-library';
import { getItemDraftId } from '../../src/screens/sections/items/itemRoute';
import { getDraft, saveDraft } from '../../src/store/draftStore';
import { buildCustomSection, buildExperience, buildResume, type ResumeOverrides } from '../support/builders';
import { fillField, pressButton, pressControl, readStoredResume, renderApp } from '../support/renderApp';

async function openEditor(overrides: ResumeOverrides = {}) {
  const resume = buildResume(overrides);
  const services = await renderApp({ resumes: [resume], url: `/resume/${resume.id}` });
  return { services, readResume: () => readStoredResume(services, resume.id) };
}

describe('section rows', () => {
  it('shows the 13 sections of a new resume', async () => {
    await openEditor();

    expect(screen.getByText('1 of 13 sections')).toBeOnTheScreen();
    expect(screen.getAllByText('Not added')).toHaveLength(12);
  });

  it.each([
    ['Personal details', 'Name and contact'],
    ['Experience', 'No jobs yet'],
  ])('opens %s from its row', async (title, expectedText) => {
    await openEditor();

    await pressButton(title);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('counts the items of a list section', async () => {
    await openEditor({ experience: [buildExperience(), buildExperience()] });

    expect(screen.getByRole('button', { name: 'Experience' })).toHaveTextContent(/2 jobs/);
  });

  it('counts a declaration that has only a place and date as added', async () => {
    await openEditor({ personal: { declarationPlace: 'München', declarationDate: '2027-01-09' } });

    expect(screen.getByRole('button', { name: 'Declaration' })).toHaveTextContent(/2 words/);
  });

  it('flags a photo whose file is missing', async () => {
    await openEditor({ personal: { photoUri: 'images/missing.jpg' } });

    expect(screen.getByRole('button', { name: 'Photo' })).toHaveTextContent(/Image is missing/);
  });

  it('hides a section with its toggle', async () => {
    const { readResume } = await openEditor();

    await pressControl('switch', 'Show Hobbies');

    expect(screen.getByRole('switch', { name: 'Show Hobbies' })).not.toBeChecked();
    expect((await readResume()).hiddenSections).toEqual(['hobbies']);
  });

  it('moves a section with the accessibility action of its handle', async () => {
    const { readResume } = await openEditor();

    fireEvent(screen.getByLabelText('Reorder Experience'), 'accessibilityAction', {
      nativeEvent: { actionName: 'Move up' },
    });

    expect((await readResume()).sectionOrder.slice(0, 2)).toEqual(['experience', 'objective']);
  });

  it('renames a heading from the menu of its row', async () => {
    const { readResume } = await openEditor();

    fireEvent(screen.getByRole('button', { name: 'Objective' }), 'longPress');
    await pressButton('Rename heading');
    await fillField('Heading', 'Summary');
    await pressButton('Save');

    expect((await readResume()).headingBySectionId).toEqual({ objective: 'Summary' });
  });
});

describe('added sections', () => {
  it('adds a preset before the closing declaration and signature', async () => {
    const { readResume } = await openEditor();

    await pressButton('Add section');
    await pressButton('Certifications');

    const { customSections, sectionOrder } = await readResume();
    expect(customSections).toEqual([{ id: sectionOrder.at(-3), preset: 'certifications', entries: [] }]);
  });

  it('asks for the heading of a custom section', async () => {
    const { readResume } = await openEditor();

    await pressButton('Add section');
    await pressButton('Custom section');
    await fillField('Heading', 'Courses');
    await pressButton('Save');

    expect(Object.values((await readResume()).headingBySectionId)).toEqual(['Courses']);
  });

  it('replaces Add section with a notice at ten sections', async () => {
    await openEditor({ customSections: Array.from({ length: 10 }, () => buildCustomSection()) });

    expect(screen.getByText('You have added 10 sections')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add section' })).toBeNull();
  });

  it('deletes an added section after confirmation', async () => {
    const { readResume } = await openEditor({ customSections: [buildCustomSection({ preset: 'references' })] });

    fireEvent(screen.getByRole('button', { name: 'References' }), 'longPress');
    await pressButton('Delete section');
    await pressButton('Delete');

    expect((await readResume()).customSections).toEqual([]);
  });

  it('removes the entry drafts of a deleted section', async () => {
    const section = buildCustomSection({ preset: 'references' });
    await openEditor({ id: 'resume-1', customSections: [section] });
    const draftId = getItemDraftId('resume-1', section.id, 'new');
    saveDraft(draftId, { title: 'Dana' });

    fireEvent(screen.getByRole('button', { name: 'References' }), 'longPress');
    await pressButton('Delete section');
    await pressButton('Delete');

    expect(getDraft(draftId)).toBeUndefined();
  });
});

describe('header', () => {
  it('changes the document language', async () => {
    const { readResume } = await openEditor();

    await pressButton('Resume options');
    await pressButton('Document language');
    await pressControl('radio', 'German');

    expect((await readResume()).documentLanguage).toBe('de');
  });

  it('returns to the list after deleting the resume', async () => {
    await openEditor();

    await pressButton('Resume options');
    await pressButton('Delete');
    await pressButton('Delete');

    expect(screen.getByText('No resumes yet')).toBeOnTheScreen();
  });

  it('says that the resume is not saved after a failed write', async () => {
    const { services } = await openEditor();
    services.modes.keyValueStore = 'failing';

    await pressControl('switch', 'Show Hobbies');

    expect(await screen.findByText('Not saved yet')).toBeOnTheScreen();
  });
});
