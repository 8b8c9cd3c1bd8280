import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';

interface TitleRowProps {
  title: string;
  hint?: string;
}

/** A bold title with an optional muted hint at the right. */
export function TitleRow({ title, hint }: TitleRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="titleMedium" style={styles.title}>
        {title}
      </AppText>
      {hint ? (
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  title: { flexGrow: 1, flexShrink: 1 },
});
