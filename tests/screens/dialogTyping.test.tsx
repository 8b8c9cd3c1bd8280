import { fireEvent, screen } from 'expo-router/testing-library';
import { buildResume } from '../support/builders';
import { pressButton, renderApp } from '../support/renderApp';

// The actual TextInput overwrites the native text with a command whenever its `value` lags behind a keystroke.
jest.unmock('react-native/Libraries/Components/TextInput/TextInput');
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererImplementation'),
  dispatchCommand: jest.fn(),
}));

const { dispatchCommand } = jest.requireMock('react-native/Libraries/ReactNative/RendererProxy');

/** Emits a native change event and returns the names of the native commands that it caused. */
function typeText(label: string, text: string) {
  dispatchCommand.mockClear();
  fireEvent(screen.getByLabelText(label), 'change', { nativeEvent: { text, eventCount: 1 } });
  return dispatchCommand.mock.calls.map(([, commandName]: unknown[]) => commandName);
}

it('does not overwrite text that is typed in a rename dialog', async () => {
  await renderApp({ resumes: [buildResume({ title: 'Sales' })] });
  await pressButton('Actions for Sales');
  await pressButton('Rename');

  expect(typeText('Resume title', 'B')).not.toContain('setTextAndSelection');
  expect(screen.getByText('1/60')).toBeOnTheScreen();
});

it('does not overwrite text that is typed in the Delete all dialog', async () => {
  await renderApp({ url: '/settings' });
  await pressButton('Delete all data');

  expect(typeText('Type DELETE to confirm', 'DELETE')).not.toContain('setTextAndSelection');
  expect(screen.getByRole('button', { name: 'Delete all' })).toBeEnabled();
});
