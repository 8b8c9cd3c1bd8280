import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useHasOverlay } from '../../components/overlays/Overlay';
import { useServices } from '../../hooks/useServices';
import { AppThemeProvider } from '../../theme/AppThemeProvider';
import { APP_FONTS } from '../../theme/typography';
import { useImageRecovery } from '../images/useImageRecovery';
import { LibraryGate } from '../launch/LibraryGate';
import { ScreenStack } from './ScreenStack';

export function RootLayout(): ReactNode {
  const { LayoutEngineHost } = useServices();
  const [areFontsLoaded, fontError] = useFonts({ ...APP_FONTS, ...MaterialCommunityIcons.font });
  if (fontError) throw fontError;
  if (!areFontsLoaded) return null;

  return (
    <GestureHandlerRootView>
      <LayoutEngineHost />
      <KeyboardProvider>
        <AppThemeProvider>
          <LibraryGate>
            <RootStack />
          </LibraryGate>
        </AppThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

function RootStack(): ReactNode {
  const hasOverlay = useHasOverlay();
  useImageRecovery();
  return (
    <View aria-hidden={hasOverlay} collapsable={false} style={styles.fill}>
      <ScreenStack />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
