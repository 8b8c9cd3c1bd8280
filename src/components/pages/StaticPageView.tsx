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
}

/** A web view that fills a `PageFrame` and fades in once it has loaded. */
export function StaticPageView({ page, width, height }: StaticPageViewProps): ReactNode {
  const { HtmlView } = useServices();
  const opacity = useSharedValue(0);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  function handleLoad(): void {
    opacity.set(withTiming(1, { duration: FADE_DURATION_MS }));
  }

  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.page, opacityStyle]}>
      <HtmlView html={page.html} contentWidthPx={page.widthPx} width={width} height={height} onLoad={handleLoad} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: PAGE_COLORS.paper },
});
