import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PAGE_COLORS } from '../../theme/colors';
import { useThemeColors } from '../../theme/themes';
import { RADIUS } from '../../theme/tokens';

/** Height divided by width of an A4 page. */
export const PAGE_ASPECT_RATIO = Math.SQRT2;

interface PageFrameProps extends PropsWithChildren {
  width: number;
  height?: number;
}

/** A decorative white page with a shadow. It ignores touches. */
export function PageFrame({
  width,
  height = Math.round(width * PAGE_ASPECT_RATIO),
  children,
}: PageFrameProps): ReactNode {
  const { shadow } = useThemeColors();
  return (
    <View aria-hidden style={[styles.page, { width, height, boxShadow: `0 0 1px ${shadow}, 0 2px 8px ${shadow}` }]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { borderRadius: RADIUS.page, backgroundColor: PAGE_COLORS.paper, pointerEvents: 'none' },
  content: { flex: 1, borderRadius: RADIUS.page, overflow: 'hidden' },
});
