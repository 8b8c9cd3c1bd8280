import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import type { PageHtml } from '../../document/render/pageHtml';
import { useServices } from '../../hooks/useServices';
import { PAGE_COLORS } from '../../theme/colors';

const FADE_DURATION_MS = 150;

interface StaticPageViewProps {
  page: PageHtml;
  width: number;
  height: number;
  /** Lets the user scroll and zoom. */
  isInteractive?: boolean;
  backgroundColor?: string;
}

/** A web view that fills its parent and fades in once it has loaded. */
export function StaticPageView({
  page,
  backgroundColor = PAGE_COLORS.paper,
  ...viewProps
}: StaticPageViewProps): ReactNode {
  const { HtmlView } = useServices();
  const opacity = useSharedValue(0);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  function handleLoad(): void {
    opacity.set(withTiming(1, { duration: FADE_DURATION_MS }));
  }

  return (
    <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor }, opacityStyle]}>
      <HtmlView {...viewProps} html={page.html} contentWidthPx={page.widthPx} onLoad={handleLoad} />
    </Animated.View>
  );
}
