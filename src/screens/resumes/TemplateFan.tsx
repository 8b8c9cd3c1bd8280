import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { IllustrationCircle } from '../../components/pages/IllustrationCircle';
import { SamplePage } from '../../components/pages/SamplePage';

const ANIMATION_DURATION_MS = 400;
const ROTATION_DEGREES = 11;

/** Three sample pages that fan out once. */
export function TemplateFan(): ReactNode {
  return (
    <IllustrationCircle>
      {(diameter) => (
        <>
          <SidePage templateId="two-column" direction={-1} diameter={diameter} />
          <SidePage templateId="intern" direction={1} diameter={diameter} />
          <SamplePage name="modern" width={diameter * 0.585} />
        </>
      )}
    </IllustrationCircle>
  );
}

interface SidePageProps {
  templateId: string;
  direction: -1 | 1;
  diameter: number;
}

function SidePage({ templateId, direction, diameter }: SidePageProps): ReactNode {
  const progress = useSharedValue(0);
  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: progress.get() * direction * diameter * 0.265 },
      { translateY: progress.get() * diameter * 0.05 },
      { rotate: `${progress.get() * direction * ROTATION_DEGREES}deg` },
    ],
  }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: ANIMATION_DURATION_MS }));
  }, [progress]);

  return (
    <Animated.View style={[styles.sidePage, transformStyle]}>
      <SamplePage name={templateId} width={diameter * 0.49} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sidePage: { position: 'absolute' },
});
