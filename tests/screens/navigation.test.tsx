import { act, screen } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';
import { createFakeServices } from '../../dev/services.fake';
import { buildResume } from '../support/builders';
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

it('closes an open sheet, not its screen, on Android Back', async () => {
  const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
  const resume = buildResume();
  await renderApp({ resumes: [resume], url: `/resume/${resume.id}` });
  await pressButton('Add section');

  const isHandled = await act(async () => addListenerSpy.mock.lastCall[1]());

  expect(isHandled).toBe(true);
  expect(screen.queryByText('Licenses and credentials')).toBeNull();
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

  it('renders the screen again on Try again', async () => {
    const HtmlView = await renderFailingScreen();
    HtmlView.mockReturnValue(null);

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: 'Sales CV' })).toBeOnTheScreen();
  });
});
