import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { configureFonts, type MD3Theme } from 'react-native-paper';

export const APP_FONTS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold };

function createTextStyle(
  fontFamily: keyof typeof APP_FONTS,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
): MD3Theme['fonts']['bodyLarge'] {
  // Each weight is its own family. Any other `fontWeight` makes Android fall back to the system font.
  return { fontFamily, fontWeight: 'normal', fontSize, lineHeight, letterSpacing };
}

export const TYPE_SCALE = configureFonts({
  config: {
    headlineSmall: createTextStyle('Inter_700Bold', 26, 32, -0.5),
    titleLarge: createTextStyle('Inter_700Bold', 20, 26, -0.3),
    titleMedium: createTextStyle('Inter_700Bold', 16, 22, -0.1),
    titleSmall: createTextStyle('Inter_600SemiBold', 15, 20),
    bodyLarge: createTextStyle('Inter_400Regular', 16, 24),
    bodyMedium: createTextStyle('Inter_400Regular', 14, 20),
    bodySmall: createTextStyle('Inter_400Regular', 13, 18),
    labelLarge: createTextStyle('Inter_600SemiBold', 15, 20),
    labelMedium: createTextStyle('Inter_600SemiBold', 12, 16),
    labelSmall: createTextStyle('Inter_700Bold', 11, 16, 1),
  },
});
