import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp, Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { PAGE_ASPECT_RATIO } from '../../components/pages/PageFrame';
import { TEMPLATES } from '../../document/templates/registry';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useThemeColors } from '../../theme/themes';
import { SPACING } from '../../theme/tokens';
import { CarouselPage } from './CarouselPage';

const LAST_INDEX = TEMPLATES.length - 1;
const MAX_PAGE_WIDTH = 224;
const MIN_HEIGHT = 180;
const SWIPE_THRESHOLD = 10;
// A fling snaps to the page that its release velocity would reach in this time.
const FLING_DURATION_SECONDS = 0.12;
const SNAP_TIMING = { duration: 250, easing: Easing.out(Easing.cubic) };

interface TemplateCarouselProps {
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** Sample pages that snap to the center and scale to the available height. Screen readers use the miniatures. */
export function TemplateCarousel({ selectedIndex, onSelect }: TemplateCarouselProps): ReactNode {
  const colors = useThemeColors();
  const [{ width, height }, handleLayout] = useLayoutSize();
  const pageWidth = Math.min(MAX_PAGE_WIDTH, Math.floor((height - 2 * SPACING.lg) / PAGE_ASPECT_RATIO));
  const pageInterval = pageWidth + SPACING.sm;
  const position = useSharedValue(selectedIndex);

  useEffect(() => position.set(withTiming(selectedIndex, SNAP_TIMING)), [position, selectedIndex]);

  function snapToNearestPage(distance: number): void {
    'worklet';
    const index = clamp(Math.round(position.get() + distance / pageInterval), 0, LAST_INDEX);
    position.set(withTiming(index, SNAP_TIMING));
    scheduleOnRN(onSelect, index);
  }

  const swipe = Gesture.Pan()
    .activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD])
    .onChange(({ changeX }) => position.set(clamp(position.get() - changeX / pageInterval, 0, LAST_INDEX)))
    .onEnd(({ velocityX }) => snapToNearestPage(-velocityX * FLING_DURATION_SECONDS));
  const tap = Gesture.Tap()
    .maxDistance(SWIPE_THRESHOLD)
    .onEnd(({ x }) => snapToNearestPage(x - width / 2));

  return (
    <GestureDetector gesture={Gesture.Race(swipe, tap)} touchAction="pan-y">
      <View
        aria-hidden
        testID="template-carousel"
        onLayout={handleLayout}
        style={[styles.carousel, { backgroundColor: colors.previewBackground }]}
      >
        {pageWidth > 0 &&
          TEMPLATES.map(({ id }, index) => (
            <CarouselPage
              key={id}
              templateId={id}
              index={index}
              position={position}
              width={pageWidth}
              interval={pageInterval}
            />
          ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  carousel: { flexGrow: 1, minHeight: MIN_HEIGHT, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
