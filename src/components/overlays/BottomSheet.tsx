import GorhomBottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated, { SlideOutDown, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useThemeColors } from '../../theme/themes';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Overlay, OVERLAY_ENTER_DURATION_MS, OVERLAY_EXIT_DURATION_MS } from './Overlay';

const ANIMATION_CONFIG = { duration: OVERLAY_ENTER_DURATION_MS };

interface BottomSheetProps extends PropsWithChildren {
  onClose: () => void;
  title?: string;
  subtitle?: string;
  isBackdropVisible?: boolean;
  /** Taller content scrolls. */
  maxHeight?: number;
  /** Receives the window position of the sheet's top edge while it moves. */
  topPosition?: SharedValue<number>;
}

/** A sheet that is open while mounted. It renders in a portal, so `children` get screen data through props. */
export function BottomSheet({
  onClose,
  title,
  subtitle,
  isBackdropVisible,
  maxHeight,
  topPosition,
  children,
}: BottomSheetProps): ReactNode {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();

  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Overlay onClose={onClose} isBackdropVisible={isBackdropVisible}>
      <Animated.View
        pointerEvents="box-none"
        exiting={SlideOutDown.duration(OVERLAY_EXIT_DURATION_MS)}
        style={styles.container}
      >
        <GorhomBottomSheet
          // By default the sheet is one accessibility element, which hides its controls on iOS.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          onClose={onClose}
          topInset={insets.top + MIN_TOUCH_TARGET}
          maxDynamicContentSize={maxHeight}
          animatedPosition={topPosition}
          animationConfigs={ANIMATION_CONFIG}
          backgroundComponent={null}
          handleComponent={SheetHandle}
          style={[styles.sheet, { backgroundColor: colors.surface, boxShadow: `0 -4px 16px ${colors.shadow}` }]}
        >
          <BottomSheetScrollView contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.md }}>
            {title !== undefined && (
              <View style={styles.header}>
                <AppText role="heading" variant="titleLarge" numberOfLines={2}>
                  {title}
                </AppText>
                {subtitle !== undefined && (
                  <AppText variant="bodySmall" color="onSurfaceVariant">
                    {subtitle}
                  </AppText>
                )}
              </View>
            )}
            {children}
          </BottomSheetScrollView>
        </GorhomBottomSheet>
      </Animated.View>
    </Overlay>
  );
}

function SheetHandle(): ReactNode {
  const colors = useThemeColors();
  return <View style={[styles.handle, { backgroundColor: colors.outline }]} />;
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  sheet: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  handle: { alignSelf: 'center', width: 32, height: 4, marginVertical: 10, borderRadius: RADIUS.full },
  header: { gap: 2, paddingHorizontal: SPACING.xxl, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});
