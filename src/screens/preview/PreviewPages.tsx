import { useIsFocused } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { clamp, FadeIn, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { PageFrame } from '../../components/pages/PageFrame';
import { PageSkeleton } from '../../components/pages/PageSkeleton';
import { StaticPageView } from '../../components/pages/StaticPageView';
import { usePageHeight } from '../../components/pages/usePageHeight';
import type { PagedDocument } from '../../document/layout/pagedDocument';
import { renderPreviewHtml } from '../../document/render/renderPreviewHtml';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useThemeColors } from '../../theme/themes';
import { SPACING } from '../../theme/tokens';
import { usePreviewBackdrop } from './usePreviewBackdrop';

const GUTTER = SPACING.lg;
const MIN_SCALE = 0.2;
const SKELETON_DELAY_MS = 150;

/** A sheet that the first page shrinks to stay above. */
export interface CoveringSheet {
  isOpen: boolean;
  /** The window position of its top edge. */
  topPosition: SharedValue<number>;
}

interface PreviewPagesProps {
  /** A skeleton shows until there is one. */
  document: PagedDocument | undefined;
  headerHeight: number;
  sheet?: CoveringSheet;
}

export function PreviewPages({ document, headerHeight, sheet }: PreviewPagesProps): ReactNode {
  const colors = useThemeColors();
  const isFocused = useIsFocused();
  const backgroundColor = colors[usePreviewBackdrop()];
  const { width } = useWindowDimensions();
  const [{ height }, handleLayout] = useLayoutSize();
  const pageWidth = width - 2 * GUTTER;
  const pageHeight = usePageHeight(pageWidth);
  const firstPageHeight = pageHeight + 2 * GUTTER;

  const page = useMemo(
    () => document && renderPreviewHtml(document, { backdrop: backgroundColor, label: colors.onSurfaceVariant }),
    [document, backgroundColor, colors],
  );

  const sheetPosition = sheet?.topPosition;
  const scaleStyle = useAnimatedStyle(() => {
    const scale = sheetPosition ? (sheetPosition.get() - headerHeight) / firstPageHeight : 1;
    return { transform: [{ scale: clamp(scale, MIN_SCALE, 1) }] };
  });

  return (
    <View onLayout={handleLayout} style={styles.container}>
      <Animated.View
        style={[styles.pages, { height: sheet?.isOpen ? firstPageHeight - SPACING.xs : height }, scaleStyle]}
      >
        <Animated.View entering={FadeIn.delay(SKELETON_DELAY_MS)} style={styles.skeleton}>
          <PageFrame width={pageWidth} height={pageHeight}>
            <PageSkeleton />
          </PageFrame>
        </Animated.View>
        {/* A covered web view would add its memory to that of the template chooser's seven. */}
        {page && isFocused && (
          <StaticPageView isInteractive page={page} width={width} height={height} backgroundColor={backgroundColor} />
        )}
        {/* The interactive view may be scrolled or zoomed, so a second view shows the whole first page. */}
        {page && sheet?.isOpen && (
          <StaticPageView page={page} width={width} height={firstPageHeight} backgroundColor={backgroundColor} />
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  pages: { overflow: 'hidden', transformOrigin: 'top' },
  skeleton: { padding: GUTTER },
});
