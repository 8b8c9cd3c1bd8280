import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useSettingsStore } from '../store/settingsStore';
import { DARK_THEME, LIGHT_THEME } from './themes';

export function AppThemeProvider({ children }: PropsWithChildren): ReactNode {
  const themeMode = useSettingsStore((settings) => settings.themeMode);
  const systemColorScheme = useColorScheme();
  const colorScheme = themeMode === 'automatic' ? systemColorScheme : themeMode;
  const theme = colorScheme === 'dark' ? DARK_THEME : LIGHT_THEME;

  // The native root view shows during screen transitions.
  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <PaperProvider theme={theme}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      {children}
    </PaperProvider>
  );
}
