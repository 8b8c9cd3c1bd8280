import { range } from 'es-toolkit';
import { screen } from 'expo-router/testing-library';
import { buildCustomSection, buildExperience, buildResume } from '../../support/builders';
import { pressButton, pressControl, renderApp, waitForWrites } from '../../support/renderApp';
import { openSection, pressMenuAction } from '../../support/sectionScreens';

const buyer = buildExperience({ role: 'Buyer' });
const analyst = buildExperience({ role: 'Analyst' });

function buildJobs(count: number) {
  return range(count).map((index) => buildExperience({ role: `Role ${index}` }));
}

it('shows the empty state of its section', async () => {
  await openSection('Experience');

  expect(screen.getByText('No jobs yet')).toBeOnTheScreen();
});

it('returns to the Editor on Done', async () => {
  const { editorUrl } = await openSection('Experience');

  await pressButton('Done');

  expect(screen).toHavePathname(editorUrl);
});

it('offers to show a hidden section', async () => {
  const { readResume } = await openSection('Experience', { experience: [buyer], hiddenSections: ['experience'] });

  await pressButton('Show section');

  expect((await readResume()).hiddenSections).toEqual([]);
});

describe('item menu', () => {
  it.each([
    ['Delete', [analyst]],
    ['Move down', [analyst, buyer]],
    ['Hide from PDF', [{ ...buyer, isHidden: true }, analyst]],
  ])('applies %s', async (actionLabel, expected) => {
    const { readResume } = await openSection('Experience', { experience: [buyer, analyst] });

    await pressMenuAction('Buyer', actionLabel);

    expect((await readResume()).experience).toEqual(expected);
  });

  it('restores a deleted job at its index on Undo', async () => {
    const { readResume } = await openSection('Experience', { experience: [buyer, analyst] });
    await pressMenuAction('Buyer', 'Delete');
    await waitForWrites();

    await pressButton('Undo');

    expect((await readResume()).experience).toEqual([buyer, analyst]);
  });

  it('keeps Undo when a failed write is retried', async () => {
    const { services } = await openSection('Experience', { experience: [buyer, analyst] });
    services.modes.keyValueStore = 'full';
    await pressMenuAction('Buyer', 'Delete');
    await waitForWrites();

    await pressButton('Retry');

    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  it('opens the form on Edit', async () => {
    await openSection('Experience', { experience: [buyer, analyst] });

    await pressMenuAction('Analyst', 'Edit');

    expect(screen.getByLabelText('Role')).toHaveDisplayValue('Analyst');
  });
});

describe('limit', () => {
  it('replaces Add job with a notice at 20 jobs', async () => {
    await openSection('Experience', { experience: buildJobs(20) });

    expect(screen.getByText('You have reached 20 jobs')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add job' })).toBeNull();
  });

  it('says how many to remove from an imported list that is over it', async () => {
    await openSection('Experience', { experience: buildJobs(22) });

    expect(screen.getByText('Remove 3 to add another.')).toBeOnTheScreen();
  });

  it('withdraws the Undo of a deletion when the form of a new item opens', async () => {
    await openSection('Experience', { experience: buildJobs(20) });
    await pressMenuAction('Role 0', 'Delete');

    await pressButton('Add job');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('leads from the route of a new item to the full list', async () => {
    const resume = buildResume({ experience: buildJobs(20) });

    await renderApp({ resumes: [resume], url: `/resume/${resume.id}/item/experience/new` });

    expect(screen).toHavePathname(`/resume/${resume.id}/list/experience`);
  });
});

describe('section menu', () => {
  it('moves the section', async () => {
    const { readResume } = await openSection('Experience');
    await pressButton('Section actions');

    await pressButton('Move up');

    expect(screen.getByText('Experience now comes before Objective')).toBeOnTheScreen();
    expect((await readResume()).sectionOrder.slice(0, 2)).toEqual(['experience', 'objective']);
  });

  it('deletes an added section and returns to the Editor', async () => {
    const { editorUrl, readResume } = await openSection('Certifications', { customSections: [buildCustomSection()] });
    await pressButton('Section actions');
    await pressButton('Delete section');

    await pressButton('Delete');

    expect((await readResume()).customSections).toEqual([]);
    expect(screen).toHavePathname(editorUrl);
  });
});

describe('Copy from another resume', () => {
  const sourceResume = buildResume({ title: 'Retail CV', experience: [buyer, analyst] });

  it('is absent when no other resume has such items', async () => {
    await openSection('Education', {}, [sourceResume]);

    await pressButton('Section actions');

    expect(screen.queryByText('Copy from another resume', { includeHiddenElements: true })).toBeNull();
  });

  it('copies the selected items under new IDs', async () => {
    const { readResume } = await openSection('Experience', {}, [sourceResume]);
    await pressButton('Copy from another resume');
    await pressControl('checkbox', 'Analyst');

    await pressButton('Copy 1');

    expect((await readResume()).experience).toEqual([{ ...analyst, id: expect.not.stringContaining(analyst.id) }]);
  });

  it('asks for the resume when several have items', async () => {
    await openSection('Experience', {}, [sourceResume, buildResume({ experience: buildJobs(1) })]);
    await pressButton('Copy from another resume');

    await pressButton('Retail CV');

    expect(screen.getAllByRole('checkbox')).toHaveLength(2);
  });

  it('refuses a selection that exceeds the limit', async () => {
    await openSection('Experience', { experience: buildJobs(19) }, [sourceResume]);
    await pressButton('Section actions');
    await pressButton('Copy from another resume');

    await pressButton('Select all');

    expect(screen.getByRole('alert')).toHaveTextContent('Deselect 1 to stay within 20 jobs');
    expect(screen.getByRole('button', { name: 'Copy 2' })).toBeDisabled();
  });
});
