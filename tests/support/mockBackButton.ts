import { act } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';

/** Returns a function that calls the Back listeners as Android does: latest first, until one handles the press. */
export function mockBackButton() {
  const listeners = new Set<Parameters<typeof BackHandler.addEventListener>[1]>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const event = { type: 'hardwareBackPress', timeStamp: 0 };
  return () => act(async () => [...listeners].reverse().some((listener) => listener(event)));
}
