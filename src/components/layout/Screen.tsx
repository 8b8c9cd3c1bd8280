import { useIsFocused } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ColorToken } from '../../theme/colors';
import { useThemeColors } from '../../theme/themes';
import { SPACING } from '../../theme/tokens';
import { PersistentSnackbar, TransientSnackbar } from '../overlays/Snackbars';

interface ScreenProps extends PropsWithChildren {
  header: ReactNode;
  /** A `BottomActionBar`. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
  /** A tab screen leaves the bottom inset to the tab bar. */
  isTab?: boolean;
  backgroundColor?: ColorToken;
}

/** The frame of every screen: header, content, snackbars and footer, clear of the system bars. */
export function Screen({
  header,
  footer,
  floatingButton,
  isTab = false,
  backgroundColor = 'background',
  children,
}: ScreenProps): ReactNode {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const paddingBottom = footer || isTab ? 0 : insets.bottom;

  return (
    <View style={[styles.fill, { paddingBottom, backgroundColor: colors[backgroundColor] }]}>
      {header}
      <View style={styles.fill}>
        {children}
        <KeyboardStickyView pointerEvents="box-none" style={styles.overlay}>
          {floatingButton}
          {isFocused && <TransientSnackbar />}
        </KeyboardStickyView>
      </View>
      {isFocused && <PersistentSnackbar />}
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    left: SPACING.lg,
    gap: SPACING.md,
  },
});
