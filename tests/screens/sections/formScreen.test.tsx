import { screen, waitFor } from 'expo-router/testing-library';
import type { FakeServices } from '../../../dev/services.fake';
import { buildExperience, buildResume } from '../../support/builders';
import { mockBackButton } from '../../support/mockBackButton';
import { doublePressButton, pressButton, renderApp, restartApp, waitForWrites } from '../../support/renderApp';
import { getFocusedFieldLabel, openSection, pickMonth, typeText } from '../../support/sectionScreens';

async function listDraftKeys(services: FakeServices) {
  await waitForWrites();
  return [...services.keyValueStore.entries.keys()].filter((key) => key.startsWith('draft:'));
}

describe('closing', () => {
  it('closes an unchanged form without a question', async () => {
    const { editorUrl } = await openSection('Headline');

    await pressButton('Close');

    expect(screen).toHavePathname(editorUrl);
  });

  it('keeps the typed text on Keep editing', async () => {
    await openSection('Headline');
    await typeText('Headline', 'Nurse');
    await pressButton('Close');

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Headline')).toHaveDisplayValue('Nurse');
  });

  it('closes and stores nothing on Discard', async () => {
    const { services, editorUrl, readResume } = await openSection('Headline');
    await typeText('Headline', 'Nurse');
    await pressButton('Close');

    await pressButton('Discard');

    expect(screen).toHavePathname(editorUrl);
    expect((await readResume()).personal.headline).toBe('');
    expect(await listDraftKeys(services)).toEqual([]);
  });

  it('asks on Android Back', async () => {
    const pressBackButton = mockBackButton();
    await openSection('Headline');
    await typeText('Headline', 'Nurse');

    await pressBackButton();

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('after termination', () => {
  async function restartWhileTyping() {
    const { services, editorUrl } = await openSection('Headline', { personal: { headline: 'Nurse' } });
    await typeText('Headline', 'Charge Nurse');
    await waitForWrites();
    return restartApp(services, `${editorUrl}/headline`);
  }

  it('restores the draft', async () => {
    await restartWhileTyping();

    expect(screen.getByText('Draft restored')).toBeOnTheScreen();
    expect(screen.getByLabelText('Headline')).toHaveDisplayValue('Charge Nurse');
  });

  it('treats the draft as an unsaved change', async () => {
    await restartWhileTyping();

    await pressButton('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('returns to the saved text when the draft is discarded', async () => {
    const services = await restartWhileTyping();

    await pressButton(/^Discard/);

    expect(screen.getByLabelText('Headline')).toHaveDisplayValue('Nurse');
    expect(await listDraftKeys(services)).toEqual([]);
  });

  it('flags invalid text in the draft', async () => {
    const { services, editorUrl } = await openSection('Headline');
    await typeText('Headline', 'x'.repeat(130));
    await waitForWrites();

    await restartApp(services, `${editorUrl}/headline`);

    expect(await screen.findByText('Shorten this to 120 characters or fewer')).toBeOnTheScreen();
  });

  it('focuses the field that the link names', async () => {
    const { services, editorUrl } = await openSection('Personal details');
    await typeText('City', 'Pune');
    await waitForWrites();

    await restartApp(services, `${editorUrl}/personal?focus=phone`);

    await waitFor(() => expect(getFocusedFieldLabel()).toBe('Phone'));
  });

  it('saves a draft without the link that it removed', async () => {
    const { services, editorUrl, readResume } = await openSection('Personal details', {
      personal: { links: ['https://a.example', 'https://b.example'] },
    });
    await pressButton('Remove link 1');
    await waitForWrites();
    await restartApp(services, `${editorUrl}/personal`);

    await pressButton('Save');

    expect((await readResume()).personal.links).toEqual(['https://b.example']);
  });

  it('withdraws the Undo of a removed link when the draft is discarded', async () => {
    const { services, editorUrl } = await openSection('Personal details', {
      personal: { links: ['https://a.example'] },
    });
    await typeText('City', 'Pune');
    await waitForWrites();
    await restartApp(services, `${editorUrl}/personal`);
    await pressButton('Remove link 1');

    await pressButton('Discard draft');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('restores the months, summary and bullets of a new job', async () => {
    const { services, editorUrl } = await openSection('Experience');
    await pressButton('Add job');
    await pickMonth('Start', 2023, 'May');
    await pressButton('Add summary');
    await typeText('Summary', 'Ran the store');
    await typeText('Bullet 1', 'Led a team\nCut costs');
    await waitForWrites();

    await restartApp(services, `${editorUrl}/item/experience/new`);

    expect(screen.getByRole('button', { name: 'Start' })).toHaveAccessibilityValue({ text: 'May 2023' });
    expect(screen.getByLabelText('Summary')).toHaveDisplayValue('Ran the store');
    expect(screen.getByLabelText('Bullet 2')).toHaveDisplayValue('Cut costs');
  });
});

describe('Save', () => {
  it('leaves no draft', async () => {
    const { services } = await openSection('Headline');
    await typeText('Headline', 'Nurse');
    expect(await listDraftKeys(services)).toHaveLength(1);

    await pressButton('Save');

    expect(await listDraftKeys(services)).toEqual([]);
  });

  it('adds one item and goes back once on a double tap', async () => {
    const { editorUrl, readResume } = await openSection('Projects');
    await pressButton('Add project');
    await typeText('Project name', 'Food Share');

    await doublePressButton('Save');

    expect((await readResume()).projects).toHaveLength(1);
    expect(screen).toHavePathname(`${editorUrl}/list/projects`);
  });

  it('focuses the first invalid field', async () => {
    await openSection('Personal details');
    await typeText('Website', 'not an address');
    await typeText('Email', 'maya@');

    await pressButton('Save');

    expect(getFocusedFieldLabel()).toBe('Email');
  });

  it('focuses an added field that is above another invalid field', async () => {
    await openSection('Personal details');
    await typeText('City', 'x'.repeat(121));
    await pressButton('Add link');
    await typeText('Link 1', 'not an address');

    await pressButton('Save');

    expect(getFocusedFieldLabel()).toBe('Link 1');
  });
});

it.each([
  ['personal?focus=phone', 'Phone'],
  ['item/experience/job?focus=details.1.text', 'Bullet 2'],
  ['item/experience/job-without-bullets?focus=details.0.text', 'Bullet 1'],
])('opens %s with the focus on %s', async (path, expectedLabel) => {
  const experience = [
    buildExperience({ id: 'job', details: ['One', 'Two'] }),
    buildExperience({ id: 'job-without-bullets' }),
  ];
  const resume = buildResume({ experience });

  await renderApp({ resumes: [resume], url: `/resume/${resume.id}/${path}` });

  await waitFor(() => expect(getFocusedFieldLabel()).toBe(expectedLabel));
});

describe('an imported value over its limit', () => {
  const personal = { headline: 'x'.repeat(130) };

  it('is flagged when the form opens', async () => {
    await openSection('Headline', { personal });

    expect(screen.getByRole('alert')).toHaveTextContent('Shorten this to 120 characters or fewer');
    expect(screen.getByText('130/120')).toBeOnTheScreen();
  });

  it('loses its error as soon as it fits', async () => {
    await openSection('Headline', { personal });

    await typeText('Headline', 'Nurse');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

it('does not flag the empty required fields of a new item', async () => {
  await openSection('Experience');

  await pressButton('Add job');

  expect(screen.queryByRole('alert')).toBeNull();
});

it('does not flag a half-typed email address', async () => {
  await openSection('Personal details');

  await typeText('Email', 'maya@');

  expect(screen.queryByRole('alert')).toBeNull();
});
