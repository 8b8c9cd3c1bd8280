import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { useThemeColors } from '../../theme/themes';
import { RADIUS } from '../../theme/tokens';

/** A keyword that cannot be pressed. */
export function KeywordChip({ keyword, isMatched }: { keyword: string; isMatched: boolean }): ReactNode {
  const colors = useThemeColors();
  return (
    <View
      accessible
      aria-label={`${keyword}, ${isMatched ? 'matched' : 'missing'}`}
      style={[styles.chip, { backgroundColor: isMatched ? colors.successContainer : colors.surfaceVariant }]}
    >
      {isMatched && <AppIcon name="check" size={18} color="onSuccessContainer" />}
      <AppText variant="labelLarge" color={isMatched ? 'onSuccessContainer' : 'onSurface'} style={styles.label}>
        {keyword}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 36,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginVertical: 6,
    paddingHorizontal: 10,
    borderRadius: RADIUS.input,
  },
  label: { flexShrink: 1, fontSize: 14 },
});
