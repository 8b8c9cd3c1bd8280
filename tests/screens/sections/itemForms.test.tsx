import { screen } from 'expo-router/testing-library';
import { buildCustomEntry, buildCustomSection, buildLanguage, buildResume } from '../../support/builders';
import { fillField, pressButton, pressControl, renderApp } from '../../support/renderApp';
import { openSection, pickMonth } from '../../support/sectionScreens';

it('adds a job', async () => {
  const { readResume } = await openSection('Experience');
  await pressButton('Add job');
  await fillField('Role', 'Buyer');
  await fillField('Company', 'Acme');
  await pickMonth('Start', 2023, 'May');

  await pressButton('Save');

  expect((await readResume()).experience).toMatchObject([
    { role: 'Buyer', company: 'Acme', startMonth: '2023-05', details: [] },
  ]);
});

it('lists a degree with only a future end date as expected', async () => {
  await openSection('Education');
  await pressButton('Add degree');
  await fillField('Degree or course', 'BSc Nursing');
  await fillField('School', 'Lakeside University');
  await pickMonth('End', 2028, 'May');

  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'BSc Nursing' })).toHaveTextContent(/Expected May 2028/);
});

it('adds a project with a link', async () => {
  const { readResume } = await openSection('Projects');
  await pressButton('Add project');
  await fillField('Project name', 'Food Share');
  await fillField('Link', 'github.com/ira');

  await pressButton('Save');

  expect((await readResume()).projects).toMatchObject([{ name: 'Food Share', link: 'https://github.com/ira' }]);
});

it('adds an achievement with its year', async () => {
  const { readResume } = await openSection('Achievements');
  await pressButton('Add achievement');
  await fillField('Achievement', 'First of 40 teams');
  await fillField('Year', '2024');

  await pressButton('Save');

  expect((await readResume()).achievements).toMatchObject([{ text: 'First of 40 teams', year: '2024' }]);
});

describe('language form', () => {
  it('adds a language with its proficiency', async () => {
    const { readResume } = await openSection('Languages');
    await pressButton('Add language');
    await fillField('Language', 'German');
    await pressControl('radio', 'Native');

    await pressButton('Save');

    expect((await readResume()).languages).toMatchObject([{ name: 'German', proficiency: 'native' }]);
  });

  it('rejects a language that is already listed', async () => {
    await openSection('Languages', { languages: [buildLanguage({ name: 'French' })] });
    await pressButton('Add language');

    await fillField('Language', 'french');

    expect(screen.getByRole('alert')).toHaveTextContent('Already in your list');
  });
});

describe('entry form', () => {
  it.each([
    ['certifications', 'Certifications', 'Add certification', 'Certification or license', 'Issued by'],
    ['volunteering', 'Volunteering', 'Add role', 'Role', 'Organization'],
    ['publications', 'Publications', 'Add publication', 'Title', 'Publisher or event'],
    ['references', 'References', 'Add reference', 'Name', 'Role and company'],
    ['custom', 'Custom section', 'Add entry', 'Title', 'Subtitle'],
  ] as const)('adds an entry with the labels of %s', async (preset, heading, addLabel, titleLabel, subtitleLabel) => {
    const { readResume } = await openSection(heading, { customSections: [buildCustomSection({ preset })] });
    await pressButton(addLabel);
    await fillField(titleLabel, 'First line');
    await fillField(subtitleLabel, 'Second line');

    await pressButton('Save');

    expect((await readResume()).customSections[0]?.entries).toMatchObject([
      { title: 'First line', subtitle: 'Second line' },
    ]);
  });

  it.each([
    [{}, []],
    [{ startMonth: '2020-01' }, ['Date']],
    [{ endMonth: '2021' }, ['Date', 'End']],
  ])('gives a reference with the dates %j the fields %j', async (period, expectedLabels) => {
    const entries = [buildCustomEntry({ title: 'Dana', ...period })];
    await openSection('References', { customSections: [buildCustomSection({ preset: 'references', entries })] });

    await pressButton('Dana');

    const dateFields = screen.queryAllByRole('button', { name: /^(Date|End)$/ });
    expect(dateFields.map((field) => field.props.accessibilityLabel)).toEqual(expectedLabels);
  });
});

it.each([
  ['list/unknown', 'Section not found'],
  ['list/custom-deleted', 'Section not found'],
  ['item/unknown/new', 'Section not found'],
  ['item/experience/unknown', 'Entry not found'],
])('explains the route %s with "%s"', async (path, expectedTitle) => {
  const resume = buildResume();

  await renderApp({ resumes: [resume], url: `/resume/${resume.id}/${path}` });

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});
