import { fireEvent, screen } from 'expo-router/testing-library';
import { advanceTime, fillField, pressButton } from '../../support/renderApp';
import { getFocusedFieldLabel, openSection, pressReturnKey, typeText } from '../../support/sectionScreens';

const EXCERPT_DEBOUNCE_MS = 400;

async function pickDate(label: string, date: Date) {
  await pressButton(label);
  fireEvent(screen.getByTestId('date-picker'), 'confirm', date);
  await advanceTime(0);
}

function getExcerptHtml(): string {
  return screen.getByTestId('html-view', { includeHiddenElements: true }).props.html;
}

describe('Personal details', () => {
  it('saves its fields and returns to the Editor', async () => {
    const { editorUrl, readResume } = await openSection('Personal details');
    await fillField('Full name', 'Ira Novak');
    await fillField('City', 'Denver');
    await pickDate('Date of birth', new Date(1999, 2, 1));

    await pressButton('Save');

    expect((await readResume()).personal).toMatchObject({
      fullName: 'Ira Novak',
      city: 'Denver',
      dateOfBirth: '1999-03-01',
    });
    expect(screen).toHavePathname(editorUrl);
  });

  it.each([
    ['Phone', '303.555.0142', '303 555 0142'],
    ['Phone', '089/99998123', '089 99998123'],
    ['Email', 'ira@example.com ', 'ira@example.com'],
    ['Website', 'github.com/ira', 'https://github.com/ira'],
  ])('shows %s %j as %j after leaving the field', async (label, text, expected) => {
    await openSection('Personal details');

    await fillField(label, text);

    expect(screen.getByLabelText(label)).toHaveProp('value', expected);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('explains an invalid email after leaving the field', async () => {
    await openSection('Personal details');

    await fillField('Email', 'ira@');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter an address like name@example.com');
  });

  it('blocks Save without a full name', async () => {
    await openSection('Personal details', { personal: { fullName: '' } });

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter your full name');
  });

  it.each([
    ['Full name', 'Email'],
    ['Website', 'Link 1'],
    ['Link 1', 'Address'],
  ])('moves the focus from %s to %s on Next', async (label, expectedLabel) => {
    await openSection('Personal details', { personal: { links: ['https://example.com'] } });

    await pressReturnKey(label);

    expect(getFocusedFieldLabel()).toBe(expectedLabel);
  });

  it('clears the date of birth', async () => {
    const { readResume } = await openSection('Personal details', { personal: { dateOfBirth: '1999-03-01' } });

    await pressButton('Clear Date of birth');
    await pressButton('Save');

    expect((await readResume()).personal.dateOfBirth).toBeNull();
  });
});

describe('links', () => {
  const links = ['https://a.example', 'https://b.example'];

  it('saves a link that is added after a removal', async () => {
    const { readResume } = await openSection('Personal details', { personal: { links } });
    await pressButton('Remove link 1');
    await pressButton('Add link');
    await fillField('Link 2', 'github.com/ira');

    await pressButton('Save');

    expect((await readResume()).personal.links).toEqual(['https://b.example', 'https://github.com/ira']);
  });

  it('restores a removed link on Undo', async () => {
    await openSection('Personal details', { personal: { links } });
    await pressButton('Remove link 1');

    await pressButton('Undo');

    expect(screen.getByLabelText('Link 1')).toHaveDisplayValue('https://a.example');
  });

  it('replaces Add link with a notice at five links', async () => {
    await openSection('Personal details', { personal: { links: [...links, ...links] } });

    await pressButton('Add link');

    expect(screen.getByText('You have reached 5 links')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add link' })).toBeNull();
  });
});

describe('Headline', () => {
  it('saves pasted lines as one line', async () => {
    const { readResume } = await openSection('Headline');
    await typeText('Headline', 'Nurse,\nCritical Care');

    await pressButton('Save');

    expect((await readResume()).personal.headline).toBe('Nurse, Critical Care');
  });

  it('shows the typed text in the excerpt only once typing pauses', async () => {
    await openSection('Headline');
    await typeText('Headline', 'Charge Nurse');
    expect(getExcerptHtml()).not.toContain('Charge Nurse');

    await advanceTime(EXCERPT_DEBOUNCE_MS);

    expect(getExcerptHtml()).toContain('Charge Nurse');
  });
});

describe('Objective', () => {
  it('saves a starter text', async () => {
    const { readResume } = await openSection('Objective');
    await pressButton('Graduate starter text');

    await pressButton('Save');

    expect((await readResume()).personal.objective).toMatch(/^\[Degree\] graduate/);
  });

  it('restores typed text after several starter texts replaced it', async () => {
    await openSection('Objective');
    await typeText('Objective', 'My own words');
    await pressButton('Graduate starter text');
    await pressButton('Internship starter text');

    await pressButton('Restore my text');

    expect(screen.getByLabelText('Objective')).toHaveDisplayValue('My own words');
  });

  it('renames its heading without losing typed text', async () => {
    const { readResume } = await openSection('Objective');
    await typeText('Objective', 'My own words');
    await pressButton('Section actions');
    await pressButton('Rename heading');
    await fillField('Heading', 'Summary');

    await pressButton('Save');

    expect((await readResume()).headingBySectionId).toEqual({ objective: 'Summary' });
    expect(screen.getByLabelText('Objective')).toHaveDisplayValue('My own words');
  });
});

it('saves a declaration with its place and date', async () => {
  const { readResume } = await openSection('Declaration');
  await pressButton('Short starter text');
  await fillField('Place', 'Pune');
  await pickDate('Date signed', new Date(2027, 0, 9));

  await pressButton('Save');

  expect((await readResume()).personal).toMatchObject({
    declaration: 'I confirm that the information above is accurate.',
    declarationPlace: 'Pune',
    declarationDate: '2027-01-09',
  });
});
