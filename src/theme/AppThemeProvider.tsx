import { NavigationBar } from 'expo-navigation-bar';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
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
  const systemBarStyle = theme.dark ? 'light' : 'dark';

  // The native root view shows during screen transitions.
  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <PaperProvider theme={theme}>
      <StatusBar style={systemBarStyle} />
      <NavigationBar style={systemBarStyle} />
      {/* A native stack shows this theme's background around the screens in a transition. */}
      <ThemeProvider value={theme.dark ? DarkTheme : DefaultTheme}>{children}</ThemeProvider>
    </PaperProvider>
  );
}
