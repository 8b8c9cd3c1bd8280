import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeFontScale } from '../../hooks/useIsLargeFontScale';
import { SPACING } from '../../theme/tokens';

/** Sets fields or buttons side by side, and stacks them at large font scales. */
export function EqualColumns({ children }: PropsWithChildren): ReactNode {
  const isSideBySide = !useIsLargeFontScale();
  return (
    <View style={[styles.container, isSideBySide && styles.row]}>
      {Children.map(children, (child) => child && <View style={isSideBySide && styles.column}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
