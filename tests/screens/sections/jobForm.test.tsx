import { range } from 'es-toolkit';
import { fireEvent, screen } from 'expo-router/testing-library';
import type { Experience } from '../../../src/domain/resume/itemSchemas';
import { buildExperience } from '../../support/builders';
import { fillField, pressButton, pressControl } from '../../support/renderApp';
import {
  getFocusedFieldLabel,
  openSection,
  pickMonth,
  pressMenuAction,
  pressReturnKey,
  typeText,
} from '../../support/sectionScreens';

async function openJob(overrides: Partial<Experience> = {}) {
  const job = buildExperience(overrides);
  const { readResume } = await openSection('Experience', { experience: [job] });
  await pressButton(job.role);

  async function saveJob() {
    await pressButton('Save');
    return (await readResume()).experience[0];
  }
  return { job, saveJob };
}

function getBulletTexts(): string[] {
  return screen.getAllByLabelText(/^Bullet \d+$/).map((field) => field.props.value);
}

function buildBullets(count: number) {
  return range(count).map((index) => `Result ${index + 1}`);
}

it('changes only the edited field of a hidden, imported job', async () => {
  const { job, saveJob } = await openJob({ isHidden: true, startMonth: 'Summer 2021', details: buildBullets(12) });

  await fillField('Location', 'Remote');

  expect(await saveJob()).toEqual({ ...job, location: 'Remote' });
});

describe('summary', () => {
  it('is added on request', async () => {
    const { saveJob } = await openJob();

    await pressButton('Add summary');
    await fillField('Summary', 'Ran the store');

    expect(await saveJob()).toMatchObject({ summary: 'Ran the store' });
  });

  it('keeps its field while the user empties it', async () => {
    await openJob({ summary: 'Ran the store' });
    fireEvent(screen.getByLabelText('Summary'), 'focus');

    await typeText('Summary', '');

    expect(screen.getByLabelText('Summary')).toBeOnTheScreen();
  });
});

describe('current switch', () => {
  it('disables End and shows Present', async () => {
    await openJob();

    await pressControl('switch', 'I currently work here');

    expect(screen.getByRole('button', { name: 'End', disabled: true })).toHaveAccessibilityValue({ text: 'Present' });
  });

  it('clears the saved end', async () => {
    const { saveJob } = await openJob({ endMonth: '2022-02' });

    await pressControl('switch', 'I currently work here');

    expect(await saveJob()).toMatchObject({ current: true, endMonth: null });
  });

  it('removes the error of an end before the start', async () => {
    await openJob({ startMonth: '2023-05', endMonth: '2022-01' });
    expect(screen.getByRole('alert')).toBeOnTheScreen();

    await pressControl('switch', 'I currently work here');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('month picker', () => {
  it('shows the duration of the selection', async () => {
    await openJob({ startMonth: '2023-05', endMonth: null });
    await pressButton('End');

    await pressControl('radio', 'November 2023');

    expect(screen.getByText('7 months')).toBeOnTheScreen();
  });

  it('keeps the month when the year is stepped', async () => {
    await openJob({ endMonth: '2022-02' });
    await pressButton('End');

    await pressButton('Next year');

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('February 2023');
  });

  it('reaches earlier years through the year list', async () => {
    await openJob({ startMonth: '2020-01' });
    await pressButton('Start');
    await pressButton('Year list');

    await pressButton('Previous years');
    await pressControl('radio', '2004');

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('January 2004');
  });

  it('saves a year without a month', async () => {
    const { saveJob } = await openJob();

    await pickMonth('Start', 2019);

    expect(await saveJob()).toMatchObject({ startMonth: '2019' });
  });

  it('clears a month', async () => {
    const { saveJob } = await openJob({ endMonth: '2022-02' });
    await pressButton('End');

    await pressButton('Clear');

    expect(await saveJob()).toMatchObject({ endMonth: null });
  });

  it('changes nothing on Cancel', async () => {
    await openJob({ endMonth: '2022-02' });
    await pressButton('End');
    await pressControl('radio', 'June 2022');

    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: 'End' })).toHaveAccessibilityValue({ text: 'Feb 2022' });
  });

  it('flags End when Start moves past it', async () => {
    await openJob({ endMonth: '2022-02' });

    await pickMonth('Start', 2023, 'May');

    expect(screen.getByRole('alert')).toHaveTextContent('End must be after start');
  });
});

describe('bullets', () => {
  it('turns five pasted lines into five bullets without markers', async () => {
    const { saveJob } = await openJob();

    await typeText('Bullet 1', '• One\n• Two\n- Three\n- Four\n• Five');

    expect((await saveJob())?.details).toEqual(['One', 'Two', 'Three', 'Four', 'Five']);
  });

  it('keeps every line of a paste that exceeds the limit, and blocks Save', async () => {
    const { job, saveJob } = await openJob();

    await typeText('Bullet 1', buildBullets(12).join('\n'));

    expect(await saveJob()).toEqual(job);
    expect(getBulletTexts()).toEqual(buildBullets(12));
    expect(screen.getAllByText(/Over the limit of 10 bullets/)).toHaveLength(2);
  });

  it('removes the limit error once another bullet is deleted', async () => {
    await openJob();
    await typeText('Bullet 1', buildBullets(11).join('\n'));
    expect(screen.getByText(/Over the limit/)).toBeOnTheScreen();

    await pressMenuAction('bullet 1', 'Delete');

    expect(screen.queryByText(/Over the limit/)).toBeNull();
  });

  it('removes the limit error once another bullet is emptied', async () => {
    await openJob();
    await typeText('Bullet 1', buildBullets(11).join('\n'));

    await fillField('Bullet 1', '');

    expect(screen.queryByText(/Over the limit/)).toBeNull();
  });

  it('continues in a new bullet on Return', async () => {
    await openJob({ details: ['One', 'Two'] });

    await pressReturnKey('Bullet 1');

    expect(getBulletTexts()).toEqual(['One', '', 'Two']);
    expect(getFocusedFieldLabel()).toBe('Bullet 2');
  });

  it.each([
    ['in a blank bullet', ['']],
    ['at the limit', buildBullets(10)],
  ])('adds nothing on Return %s', async (_condition, details) => {
    await openJob({ details });

    await pressReturnKey('Bullet 1');

    expect(getBulletTexts()).toEqual(details);
  });

  it('replaces Add bullet point with a notice at ten bullets', async () => {
    await openJob({ details: buildBullets(9) });

    await pressButton('Add bullet point');

    expect(screen.getByText('You have reached 10 bullets')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add bullet point' })).toBeNull();
  });

  it('moves a bullet from its menu', async () => {
    const { saveJob } = await openJob({ details: ['One', 'Two'] });

    await pressMenuAction('bullet 2', 'Move up');

    expect((await saveJob())?.details).toEqual(['Two', 'One']);
  });

  it('restores a deleted bullet on Undo', async () => {
    await openJob({ details: ['One', 'Two'] });
    await pressMenuAction('bullet 1', 'Delete');

    await pressButton('Undo');

    expect(getBulletTexts()).toEqual(['One', 'Two']);
  });

  it('withdraws Undo when the form closes', async () => {
    const { saveJob } = await openJob({ details: ['One', 'Two'] });
    await pressMenuAction('bullet 1', 'Delete');

    await saveJob();

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});
