import { getStringAsync } from 'expo-clipboard';
import { screen } from 'expo-router/testing-library';
import { buildResume, buildSkill, type ResumeOverrides } from '../support/builders';
import {
  fillField,
  pressButton,
  pressControl,
  readStoredResume,
  renderApp,
  restartApp,
  waitForWrites,
} from '../support/renderApp';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

const AD_TEXT = 'Analyst\nYou know SQL and Figma.';
const sqlSkill = buildSkill({ name: 'SQL' });

async function openJobMatch(overrides: ResumeOverrides = {}) {
  const resume = buildResume({ id: 'cv', skills: [sqlSkill], ...overrides });
  const services = await renderApp({ url: '/resume/cv/review', resumes: [resume] });
  await pressControl('radio', 'Job match');
  return services;
}

const getCoverage = () => screen.getByRole('progressbar', { name: 'Keyword coverage' });

describe('entering an ad', () => {
  it('shows the keyword coverage of a pasted ad', async () => {
    jest.mocked(getStringAsync).mockResolvedValue(AD_TEXT);
    await openJobMatch();

    await pressButton('Paste');
    await pressButton('Find keywords');

    expect(getCoverage()).toHaveAccessibilityValue({ now: 50 });
  });

  it('stores the ad with the resume', async () => {
    const services = await openJobMatch();

    await fillField('Job ad', AD_TEXT);
    await pressButton('Find keywords');

    expect((await readStoredResume(services, 'cv')).jobDescription).toBe(AD_TEXT);
  });

  it('says so when the clipboard is empty', async () => {
    jest.mocked(getStringAsync).mockResolvedValue('');
    await openJobMatch();

    await pressButton('Paste');

    expect(screen.getByText('Nothing to paste. Copy the job ad first.')).toBeOnTheScreen();
  });

  it('asks for an ad when the field is empty', async () => {
    await openJobMatch();

    await pressButton('Find keywords');

    expect(screen.getByText('Paste a job ad first')).toBeOnTheScreen();
  });

  it('refuses an ad over 20,000 characters without cutting it', async () => {
    const longText = 'a'.repeat(20_001);
    await openJobMatch();

    await fillField('Job ad', longText);
    await pressButton('Find keywords');

    expect(screen.getByText(/^This ad is too long/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Job ad')).toHaveDisplayValue(longText);
  });

  it('removes the stored ad on Clear', async () => {
    const services = await openJobMatch({ jobDescription: AD_TEXT });
    await pressButton('Edit job ad');

    await pressButton('Clear');

    expect((await readStoredResume(services, 'cv')).jobDescription).toBe('');
  });

  it('restores a cleared ad on Undo', async () => {
    const services = await openJobMatch({ jobDescription: AD_TEXT });
    await pressButton('Edit job ad');
    await pressButton('Clear');

    await pressButton('Undo');

    expect(screen.getByLabelText('Job ad')).toHaveDisplayValue(AD_TEXT);
    expect((await readStoredResume(services, 'cv')).jobDescription).toBe(AD_TEXT);
  });

  it('withdraws Undo when the screen closes', async () => {
    await openJobMatch();
    await fillField('Job ad', AD_TEXT);
    await pressButton('Clear');

    await pressButton('Back');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('asks before leaving with an unsaved ad', async () => {
    await openJobMatch();
    await fillField('Job ad', AD_TEXT);

    await pressButton('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('termination with an unsaved ad', () => {
  async function restartWhileEditing() {
    const services = await openJobMatch({ jobDescription: 'You know Excel.' });
    await pressButton('Edit job ad');
    await fillField('Job ad', AD_TEXT);
    await waitForWrites();
    return restartApp(services, '/resume/cv/review');
  }

  it('restores the draft', async () => {
    await restartWhileEditing();

    expect(screen.getByText('Draft restored')).toBeOnTheScreen();
    expect(screen.getByLabelText('Job ad')).toHaveDisplayValue(AD_TEXT);
  });

  it.each([[['Find keywords']], [['Discard draft']], [['Back', 'Discard']]])(
    'removes the draft on %j',
    async (buttonLabels) => {
      const services = await restartWhileEditing();

      for (const label of buttonLabels) await pressButton(label);
      await waitForWrites();

      expect([...services.keyValueStore.entries.keys()]).not.toContainEqual(expect.stringMatching(/^draft:/));
    },
  );

  it('removes the draft notice on Clear', async () => {
    await restartWhileEditing();

    await pressButton('Clear');

    expect(screen.queryByText('Draft restored')).toBeNull();
  });
});

describe('the result', () => {
  it('asks for more text when the ad has no keywords', async () => {
    await openJobMatch({ jobDescription: 'Come and work with us.' });

    expect(screen.getByText('Paste more of the ad')).toBeOnTheScreen();
  });

  it('matches a missing keyword once it is tapped', async () => {
    await openJobMatch({ jobDescription: AD_TEXT });

    await pressButton('Add Figma to Skills');

    expect(screen.getByLabelText('Figma, matched')).toBeOnTheScreen();
  });

  it('removes the added skill on Undo', async () => {
    const services = await openJobMatch({ jobDescription: AD_TEXT });
    await pressButton('Add Figma to Skills');

    await pressButton('Undo');

    expect((await readStoredResume(services, 'cv')).skills).toEqual([sqlSkill]);
  });

  it('shows a hidden skill again instead of repeating it', async () => {
    const hiddenSkill = buildSkill({ name: 'figma', isHidden: true });
    const services = await openJobMatch({ jobDescription: AD_TEXT, skills: [hiddenSkill] });

    await pressButton('Add Figma to Skills');

    expect((await readStoredResume(services, 'cv')).skills).toEqual([{ ...hiddenSkill, isHidden: false }]);
  });

  it('replaces adding with a notice at 30 skills', async () => {
    const skills = Array.from({ length: 30 }, (_value, index) => buildSkill({ name: `Skill ${index}` }));

    await openJobMatch({ jobDescription: AD_TEXT, skills });

    expect(screen.getByText('You have reached 30 skills')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add Figma to Skills' })).toBeNull();
  });

  it('counts the skills of a hidden section once it is shown', async () => {
    await openJobMatch({ jobDescription: AD_TEXT, hiddenSections: ['skills'] });
    expect(getCoverage()).toHaveAccessibilityValue({ now: 0 });

    await pressButton('Show Skills');

    expect(getCoverage()).toHaveAccessibilityValue({ now: 50 });
  });
});
