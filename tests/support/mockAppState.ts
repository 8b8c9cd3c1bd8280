import { act } from 'expo-router/testing-library';
import { AppState, type AppStateStatus } from 'react-native';

/** Returns a function that emits an app state to the listeners that are added after this call. */
export function mockAppState() {
  const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
  return (appState: AppStateStatus) =>
    act(async () => addEventListener.mock.calls.forEach(([, listener]) => listener(appState)));
}
