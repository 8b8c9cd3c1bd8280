import { delay } from 'es-toolkit';
import { screen } from 'expo-router/testing-library';
import { createFakeServices } from '../../dev/services.fake';
import { buildResume } from '../support/builders';
import { mockAppState } from '../support/mockAppState';
import { advanceTime, pressButton, pressControl, renderApp, waitForWrites } from '../support/renderApp';

const READ_DELAY_MS = 100;
const DAMAGED_CONTENT = '{"schemaVersion":1,"title":"Half';
const resumes = [buildResume({ title: 'Sales CV' })];

function renderWithUnreadableResume(content = DAMAGED_CONTENT) {
  const services = createFakeServices();
  services.keyValueStore.entries.set('resume:unreadable', content);
  return renderApp({ services, resumes });
}

function renderWithFailingFirstRead() {
  const services = createFakeServices();
  jest.spyOn(services.keyValueStore, 'getAllKeys').mockRejectedValueOnce(new Error('database is locked'));
  return renderApp({ services, resumes });
}

describe('a failed read at launch', () => {
  it('shows an error instead of an empty library', async () => {
    await renderWithFailingFirstRead();

    expect(screen.getByText('Could not open your resumes')).toBeOnTheScreen();
    expect(screen.queryByText('No resumes yet')).not.toBeOnTheScreen();
  });

  it('opens the library on Try again', async () => {
    await renderWithFailingFirstRead();

    await pressButton('Try again');

    expect(screen.getByText('Sales CV')).toBeOnTheScreen();
  });
});

describe('an unreadable resume', () => {
  it('is reported above the other resumes', async () => {
    await renderWithUnreadableResume();

    expect(screen.getByText('A resume could not be opened')).toBeOnTheScreen();
    expect(screen.getByText('Sales CV')).toBeOnTheScreen();
  });

  it('asks for an update when its schemaVersion is newer', async () => {
    await renderWithUnreadableResume('{"schemaVersion":2}');

    expect(screen.getByText(/newer version of Hireleaf/)).toBeOnTheScreen();
  });

  it('is exported exactly as stored', async () => {
    const services = await renderWithUnreadableResume();

    await pressButton('Export unreadable data');
    await pressButton('Share');

    expect(services.shareSheet.sharedFiles).toMatchObject([{ text: DAMAGED_CONTENT }]);
  });

  it('is deleted after confirmation', async () => {
    const services = await renderWithUnreadableResume();

    await pressButton('Delete unreadable data');
    await pressButton('Delete');

    expect(await services.keyValueStore.getItem('resume:unreadable')).toBeNull();
    expect(screen.queryByText('A resume could not be opened')).not.toBeOnTheScreen();
  });
});

describe('a resume whose read failed', () => {
  function renderWithFailedRead() {
    const services = createFakeServices();
    services.keyValueStore.unreadableKeys.add('resume:locked');
    return renderApp({ services, resumes: [...resumes, buildResume({ id: 'locked', title: 'Locked CV' })] });
  }

  it('is loaded on Retry', async () => {
    const services = await renderWithFailedRead();
    services.keyValueStore.unreadableKeys.clear();

    await pressButton('Retry');

    expect(screen.getByText('Locked CV')).toBeOnTheScreen();
  });

  it('reports a Retry that fails too', async () => {
    await renderWithFailedRead();

    await pressButton('Retry');

    expect(screen.getByText('This phone’s storage did not respond. Try again.')).toBeOnTheScreen();
  });

  it('keeps a change that is made during Retry', async () => {
    const { keyValueStore } = await renderWithFailedRead();
    const keys = await keyValueStore.getAllKeys();
    jest.spyOn(keyValueStore, 'getAllKeys').mockImplementationOnce(() => delay(READ_DELAY_MS).then(() => keys));
    await pressButton('Retry');
    await pressControl('tab', 'Settings');

    await pressControl('radio', 'Dark');
    await advanceTime(READ_DELAY_MS);

    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  });
});

it('purges the exports of the previous session', async () => {
  const services = createFakeServices();
  await services.cacheFiles.writeFile('exports/1/Resume.pdf', 'PDF');

  await renderApp({ services });

  expect(services.cacheFiles.listAllPaths()).toEqual([]);
});

it('stores a pending change when the app leaves the foreground', async () => {
  const emitAppState = mockAppState();
  const services = await renderApp({ url: '/settings' });
  await pressControl('radio', 'A4');

  await emitAppState('background');
  await advanceTime(0);

  expect(services.keyValueStore.writtenKeys).toEqual(['settings']);
});

it('keeps the message of a failed write on the screen', async () => {
  await renderApp({ url: '/settings', services: createFakeServices({ keyValueStore: 'full' }) });

  await pressControl('radio', 'A4');
  await waitForWrites();
  await advanceTime(60_000);

  expect(screen.getByRole('alert')).toHaveTextContent(/^Storage is full/);
});
