import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { OutlinedCard } from '../../components/OutlinedCard';
import { SPACING } from '../../theme/tokens';

const MARGIN = SPACING.lg;
const BORDER_WIDTH = 1;

/** Holds a drag surface. It is placed above the screen's scroll view, so that a drag never scrolls. */
export function EditorCard({ children }: PropsWithChildren): ReactNode {
  return <OutlinedCard style={styles.card}>{children}</OutlinedCard>;
}

/** Returns the width of an `EditorCard`'s content. */
export function useEditorCardWidth(): number {
  return useWindowDimensions().width - 2 * (MARGIN + BORDER_WIDTH);
}

const styles = StyleSheet.create({
  card: { marginHorizontal: MARGIN, marginTop: MARGIN, borderWidth: BORDER_WIDTH },
});
