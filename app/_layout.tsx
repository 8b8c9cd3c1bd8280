export { RootLayout as default } from '../src/screens/navigation/RootLayout';

// A deep link opens above the tabs, so that Back has somewhere to go.
export const unstable_settings = { anchor: '(tabs)' };
