import { MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';
import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from './colors';
import { TYPE_SCALE } from './typography';

type AppTheme = MD3Theme & { colors: ThemeColors };

export const LIGHT_THEME: AppTheme = { ...MD3LightTheme, colors: LIGHT_COLORS, fonts: TYPE_SCALE };
export const DARK_THEME: AppTheme = { ...MD3DarkTheme, colors: DARK_COLORS, fonts: TYPE_SCALE };

export function useThemeColors(): ThemeColors {
  return useTheme<AppTheme>().colors;
}
