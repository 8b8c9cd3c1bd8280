jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));

// expo-router's testing library installs this mock, which lacks APIs that the sortable list calls.
jest.mock('react-native-reanimated/mock', () => {
  const reanimated = jest.requireActual('react-native-reanimated');
  // The actual hook needs a native view tag, which the test renderer does not have.
  return { ...reanimated, __esModule: true, useScrollViewOffset: () => reanimated.useSharedValue(0) };
});

jest.mock('@gorhom/bottom-sheet', () => ({ ...jest.requireActual('@gorhom/bottom-sheet/mock'), __esModule: true }));

// A console warning or error fails the test that caused it.
let consoleSpies: jest.SpyInstance[] = [];

beforeEach(() => {
  consoleSpies = [jest.spyOn(console, 'warn'), jest.spyOn(console, 'error')];
});

afterEach(() => {
  const consoleCalls = consoleSpies.flatMap((spy) => spy.mock.calls);
  consoleSpies.forEach((spy) => spy.mockRestore());
  expect(consoleCalls).toEqual([]);
});
