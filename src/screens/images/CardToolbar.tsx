import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';

/** The text buttons at the bottom of an image card. They wrap at large font scales. */
export function CardToolbar({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.toolbar}>{children}</View>;
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around', paddingVertical: SPACING.xs },
});
