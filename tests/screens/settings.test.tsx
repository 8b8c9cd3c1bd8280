import { fireEvent, screen, within } from 'expo-router/testing-library';
import { createFakeServices, type FakeServices } from '../../dev/services.fake';
import { ACCENT_COLORS } from '../../src/domain/accentColors';
import { saveDraft } from '../../src/store/draftStore';
import { incrementExportCount } from '../../src/store/exportCountStore';
import { buildCoverLetter, buildResume, buildSettings } from '../support/builders';
import { advanceTime, fillField, pressButton, pressControl, renderApp, waitForWrites } from '../support/renderApp';

const url = '/settings';

async function readStoredSettings(services: FakeServices) {
  await waitForWrites();
  return JSON.parse(services.keyValueStore.entries.get('settings') ?? 'null');
}

async function confirmDeleteAll() {
  await pressButton('Delete all data');
  await fillField('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete all');
}

describe('preferences', () => {
  it('defaults to Letter paper in the United States, the region of the Jest preset', async () => {
    await renderApp({ url });

    expect(screen.getByRole('radio', { name: 'Letter' })).toBeChecked();
  });

  it.each([
    ['Dark', { themeMode: 'dark' }],
    ['A4', { paperSize: 'A4' }],
    [/^\d\d\/\d{4}$/, { dateFormat: 'MM/YYYY' }],
  ])('stores the choice %s', async (label, expectedSettings) => {
    const services = await renderApp({ url });

    await pressControl('radio', label);

    expect(await readStoredSettings(services)).toMatchObject(expectedSettings);
  });

  it('stores the default accent of one template', async () => {
    const services = await renderApp({ url });

    await pressButton('Accent colors');
    fireEvent.press(within(screen.getByLabelText('Modern')).getByRole('radio', { name: 'Teal' }));

    expect((await readStoredSettings(services)).accentColorByTemplateId).toEqual({ modern: ACCENT_COLORS.Teal });
  });

  it('resets the default accents', async () => {
    const settings = buildSettings({ accentColorByTemplateId: { modern: ACCENT_COLORS.Teal } });
    const services = await renderApp({ url, settings });

    await pressButton('Accent colors');
    await pressButton('Reset colors');

    expect((await readStoredSettings(services)).accentColorByTemplateId).toEqual({});
  });
});

describe('about', () => {
  it('discloses that an iPhone backup can include the files of the app', async () => {
    await renderApp({ url });

    expect(screen.getByText(/iPhone’s own iCloud or computer backup can include/)).toBeOnTheScreen();
  });

  it('opens the font licenses', async () => {
    await renderApp({ url });

    await pressButton('Font licenses');

    expect(screen.getByText(/The Inter Project Authors/)).toBeOnTheScreen();
  });
});

describe('Delete all data', () => {
  it('counts what it removes', async () => {
    await renderApp({ url, resumes: [buildResume(), buildResume()], coverLetters: [buildCoverLetter()] });

    await pressButton('Delete all data');

    expect(screen.getByText(/^This removes 2 resumes, 1 cover letter, photos/)).toBeOnTheScreen();
  });

  it('stays disabled until DELETE is typed', async () => {
    await renderApp({ url });

    await pressButton('Delete all data');
    await fillField('Type DELETE to confirm', 'DELET');

    expect(screen.getByRole('button', { name: 'Delete all' })).toBeDisabled();
  });

  it('offers a backup first', async () => {
    const services = await renderApp({ url, resumes: [buildResume()] });

    await pressButton('Delete all data');
    await pressButton('Export a backup first');
    await pressButton('Save to device');

    expect(services.fileDialogs.savedFiles).toHaveLength(1);
  });

  it('ends on the empty Resumes tab', async () => {
    await renderApp({ url, resumes: [buildResume()] });

    await confirmDeleteAll();

    expect(screen).toHavePathname('/');
    expect(screen.getByText('No resumes yet')).toBeOnTheScreen();
  });

  it('leaves no key, file or pending write behind', async () => {
    const services = createFakeServices();
    services.keyValueStore.entries.set('resume:damaged', '{');
    await renderApp({ url, services, resumes: [buildResume()], coverLetters: [buildCoverLetter()] });
    incrementExportCount();
    await waitForWrites();
    await services.documentFiles.writeFile('images/photo.jpg', 'photo');
    await services.cacheFiles.writeFile('exports/1/Resume.pdf', 'PDF');
    await services.cacheFiles.writeFile('ImagePicker/picked.jpg', 'photo');
    saveDraft({ ownerId: 'new', formName: 'letter' }, { body: 'A pending write' });

    await confirmDeleteAll();
    await advanceTime(10_000);

    expect(await services.keyValueStore.getAllKeys()).toEqual([]);
    expect([...services.disk.keys()]).toEqual([]);
  });

  it('reports a failure', async () => {
    const services = await renderApp({ url, resumes: [buildResume()] });
    services.modes.keyValueStore = 'failing';

    await confirmDeleteAll();

    expect(screen.getByText('Could not delete everything. Try again.')).toBeOnTheScreen();
  });
});
