import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { SamplePage } from '../../components/pages/SamplePage';
import { SelectionRing } from '../templates/SelectionRing';

const NEIGHBOR_SCALE = 0.875;

interface CarouselPageProps {
  templateId: string;
  index: number;
  /** The fractional index of the page at the center. */
  position: SharedValue<number>;
  width: number;
  /** The distance between the centers of adjacent pages. */
  interval: number;
}

export function CarouselPage({ templateId, index, position, width, interval }: CarouselPageProps): ReactNode {
  const pageStyle = useAnimatedStyle(() => {
    const offset = index - position.get();
    const scale = interpolate(Math.abs(offset), [0, 1], [1, NEIGHBOR_SCALE], 'clamp');
    return { transform: [{ translateX: offset * interval }, { scale }] };
  });
  const ringStyle = useAnimatedStyle(() => ({ opacity: Math.max(0, 1 - 2 * Math.abs(index - position.get())) }));

  return (
    <Animated.View style={[styles.page, pageStyle]}>
      <SamplePage name={templateId} width={width} />
      <Animated.View style={[StyleSheet.absoluteFill, ringStyle]}>
        <SelectionRing />
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  page: { position: 'absolute' },
});
