import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemeColors } from '../../../theme/themes';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { SKILL_LEVEL_LABELS } from './skillLevels';

export function LevelDots({ level }: { level: number }): ReactNode {
  const colors = useThemeColors();
  const filledStyle = { backgroundColor: colors.primary, borderColor: colors.primary };
  return (
    <View aria-hidden style={styles.row}>
      {range(1, SKILL_LEVEL_LABELS.length).map((dotLevel) => (
        <View key={dotLevel} style={[styles.dot, dotLevel <= level ? filledStyle : { borderColor: colors.outline }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 5, marginRight: SPACING.xs },
  dot: { width: 10, height: 10, borderWidth: 1.5, borderRadius: RADIUS.full },
});
