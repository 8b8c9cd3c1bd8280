import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { createFakeServices } from '../../dev/services.fake';
import { buildResume } from '../support/builders';
import { mockBackButton } from '../support/mockBackButton';
import { pressButton, pressControl, renderApp } from '../support/renderApp';

it('marks the open tab as selected', async () => {
  await renderApp();

  await pressControl('tab', 'Settings');

  expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Settings');
});

it('explains a route to a missing resume', async () => {
  await renderApp({ url: '/resume/unknown-id' });

  expect(screen.getByText('Resume not found')).toBeOnTheScreen();
});

it.each(['/resume/unknown-id', '/unknown-route'])('leads from %s back to the Resumes tab', async (url) => {
  await renderApp({ url });

  await pressButton('Go to your resumes');

  expect(screen.getByText('No resumes yet')).toBeOnTheScreen();
});

it('returns to the Editor from a form that a link opened', async () => {
  const resume = buildResume();
  await renderApp({ resumes: [resume], url: `/resume/${resume.id}/headline` });

  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Add section' })).toBeOnTheScreen();
});

it('does not call a linked resume missing while it is still being read', async () => {
  const resume = buildResume();
  const services = createFakeServices();
  jest.spyOn(services.keyValueStore, 'getItem').mockReturnValue(new Promise(() => {}));

  await renderApp({ services, resumes: [resume], url: `/resume/${resume.id}` });

  expect(screen.queryByText('Resume not found')).toBeNull();
});

it('closes an open sheet, not its screen, on Android Back', async () => {
  const pressBackButton = mockBackButton();
  const resume = buildResume();
  await renderApp({ resumes: [resume], url: `/resume/${resume.id}` });
  await pressButton('Add section');

  const isHandled = await pressBackButton();

  expect(isHandled).toBe(true);
  expect(screen.queryByText('Licenses and credentials')).toBeNull();
});

it('closes a dialog when its screen loses focus', async () => {
  await renderApp({ url: '/settings' });
  await pressButton('Delete all data');

  await act(async () => router.navigate('/'));

  expect(screen.queryByText('Delete all data?')).toBeNull();
});

describe('a render error', () => {
  async function renderFailingScreen() {
    const HtmlView = jest.fn(() => {
      throw new Error('HtmlView failed to render');
    });
    console.error.mockImplementation(() => {});
    await renderApp({ services: { ...createFakeServices(), HtmlView }, resumes: [buildResume({ title: 'Sales CV' })] });
    console.error.mockClear();
    return HtmlView;
  }

  it('shows an explanation instead of the screen', async () => {
    await renderFailingScreen();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  it('offers no Back button in a tab', async () => {
    await renderFailingScreen();

    expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
  });

  it('leaves the other tabs usable', async () => {
    await renderFailingScreen();

    await pressControl('tab', 'Settings');

    expect(screen.getByRole('button', { name: 'Export a backup' })).toBeOnTheScreen();
  });

  it('renders the screen again on Try again', async () => {
    const HtmlView = await renderFailingScreen();
    HtmlView.mockReturnValue(null);

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: 'Sales CV' })).toBeOnTheScreen();
  });
});
