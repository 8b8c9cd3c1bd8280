import { range } from 'es-toolkit';
import { screen } from 'expo-router/testing-library';
import { buildHobby, buildSkill } from '../../support/builders';
import { fillField, pressButton, pressControl, restartApp, waitForWrites } from '../../support/renderApp';
import { getFocusedFieldLabel, openSection, pressReturnKey, typeText } from '../../support/sectionScreens';

const sql = buildSkill({ name: 'SQL' });
const figma = buildSkill({ name: 'Figma', group: 'Tools' });

function buildSkills(count: number) {
  return range(count).map((index) => buildSkill({ name: `Skill ${index}` }));
}

async function addSkills(text: string) {
  await typeText('Add a skill', text);
  await pressReturnKey('Add a skill');
}

describe('quick add', () => {
  it('adds several skills and keeps the emptied field focused', async () => {
    const { readResume } = await openSection('Skills');

    await addSkills('Office (Word, Excel), SQL');

    expect((await readResume()).skills).toMatchObject([{ name: 'Office (Word, Excel)' }, { name: 'SQL' }]);
    expect(screen.getByLabelText('Add a skill')).toHaveDisplayValue('');
    expect(getFocusedFieldLabel()).toBe('Add a skill');
  });

  it('adds pasted lines at once', async () => {
    const { readResume } = await openSection('Skills');

    await typeText('Add a skill', '• SQL\n• Figma');

    expect((await readResume()).skills).toMatchObject([{ name: 'SQL' }, { name: 'Figma' }]);
  });

  it('leaves a duplicate in the field and explains it', async () => {
    await openSection('Skills', { skills: [sql] });

    await addSkills('sql, Excel');

    expect(screen.getByLabelText('Add a skill')).toHaveDisplayValue('sql');
    expect(screen.getByRole('alert')).toHaveTextContent('Already in your list');
  });

  it('names what did not fit in the limit notice', async () => {
    await openSection('Skills', { skills: buildSkills(29) });

    await addSkills('Excel, Pricing');

    expect(screen.getByText('You have reached 30 skills')).toBeOnTheScreen();
    expect(screen.getByText(/Not added yet: Pricing/)).toBeOnTheScreen();
  });

  it('adds the typed text on Done', async () => {
    const { readResume } = await openSection('Skills');
    await typeText('Add a skill', 'Pricing');

    await pressButton('Done');

    expect((await readResume()).skills).toMatchObject([{ name: 'Pricing' }]);
  });

  it('keeps the typed text after going back', async () => {
    await openSection('Skills');
    await typeText('Add a skill', 'Pric');

    await pressButton('Back');
    await pressButton('Skills');

    expect(screen.getByLabelText('Add a skill')).toHaveDisplayValue('Pric');
  });

  it('keeps the typed text after termination', async () => {
    const { services, editorUrl } = await openSection('Skills');
    await typeText('Add a skill', 'Pric');
    await waitForWrites();

    await restartApp(services, `${editorUrl}/skills`);

    expect(screen.getByLabelText('Add a skill')).toHaveDisplayValue('Pric');
  });

  it('withdraws the Undo of an earlier deletion', async () => {
    await openSection('Skills', { skills: [sql] });
    await pressButton('SQL');
    await pressButton('Delete SQL');

    await addSkills('SQL');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});

describe('an expanded skill', () => {
  async function expandFirstSkill() {
    const { readResume } = await openSection('Skills', { skills: [sql, figma] });
    await pressButton('SQL');
    return { readSkills: async () => (await readResume()).skills };
  }

  it('sets a level', async () => {
    const { readSkills } = await expandFirstSkill();

    await pressControl('radio', '4, Advanced');

    expect(await readSkills()).toEqual([{ ...sql, level: 4 }, figma]);
  });

  it.each([
    ['Hide', [{ ...sql, isHidden: true }, figma]],
    ['Move down', [figma, sql]],
    ['Delete SQL', [figma]],
  ])('applies %s', async (buttonLabel, expected) => {
    const { readSkills } = await expandFirstSkill();

    await pressButton(buttonLabel);

    expect(await readSkills()).toEqual(expected);
  });

  it('is renamed', async () => {
    const { readSkills } = await expandFirstSkill();
    await pressButton('Rename SQL');
    await fillField('Skill', 'PostgreSQL');

    await pressButton('Save');

    expect(await readSkills()).toEqual([{ ...sql, name: 'PostgreSQL' }, figma]);
  });

  it('cannot take the name of another skill', async () => {
    await expandFirstSkill();
    await pressButton('Rename SQL');
    await fillField('Skill', 'figma');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Already in your list');
  });

  it('joins a group that another skill has', async () => {
    const { readSkills } = await expandFirstSkill();
    await pressButton('Group');
    await pressControl('radio', 'Tools');

    await pressButton('Save');

    expect(await readSkills()).toEqual([{ ...sql, group: 'Tools' }, figma]);
  });
});

describe('Hobbies', () => {
  it('adds a hobby with the button', async () => {
    const { readResume } = await openSection('Hobbies');
    await typeText('Add a hobby', 'Chess');

    await pressButton('Add hobby');

    expect((await readResume()).hobbies).toMatchObject([{ text: 'Chess' }]);
  });

  it('renames a hobby', async () => {
    const { readResume } = await openSection('Hobbies', { hobbies: [buildHobby({ text: 'Rowing' })] });
    await pressButton('Rowing');
    await fillField('Hobby', 'Coastal rowing');

    await pressButton('Save');

    expect((await readResume()).hobbies).toMatchObject([{ text: 'Coastal rowing' }]);
  });

  it('flags an imported hobby that is too long', async () => {
    await openSection('Hobbies', { hobbies: [buildHobby({ text: 'x'.repeat(121) })] });

    expect(screen.getByText('Shorten this to 120 characters or fewer')).toBeOnTheScreen();
  });
});
