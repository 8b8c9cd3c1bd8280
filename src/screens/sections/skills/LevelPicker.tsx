import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { OpacityPressable } from '../../../components/controls/OpacityPressable';
import { playHaptic } from '../../../services/playHaptic';
import type { ColorToken } from '../../../theme/colors';
import { useThemeColors } from '../../../theme/themes';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_TARGET, RADIUS, SPACING } from '../../../theme/tokens';
import { SKILL_LEVEL_LABELS } from './skillLevels';

interface LevelPickerProps {
  value: number;
  onChange: (level: number) => void;
}

function getLevelColors(level: number, selectedLevel: number): Record<'fill' | 'border' | 'text', ColorToken> {
  if (level === selectedLevel) return { fill: 'primary', border: 'primary', text: 'onPrimary' };
  if (level === 0 || level > selectedLevel) return { fill: 'surface', border: 'outline', text: 'onSurfaceVariant' };
  return { fill: 'secondaryContainer', border: 'secondaryContainer', text: 'onSecondaryContainer' };
}

export function LevelPicker({ value, onChange }: LevelPickerProps): ReactNode {
  const colors = useThemeColors();

  function handleSelect(level: number): void {
    playHaptic('selection');
    onChange(level);
  }

  return (
    <View role="radiogroup" aria-label="Level" style={styles.row}>
      {SKILL_LEVEL_LABELS.map((label, level) => {
        const { fill, border, text } = getLevelColors(level, value);
        const shortLabel = level === 0 ? 'Off' : String(level);
        return (
          <OpacityPressable
            key={label}
            role="radio"
            aria-label={`${shortLabel}, ${label}`}
            aria-checked={level === value}
            onPress={() => handleSelect(level)}
            style={styles.target}
          >
            <View style={[styles.circle, { backgroundColor: colors[fill], borderColor: colors[border] }]}>
              <AppText
                variant={level === 0 ? 'labelMedium' : 'labelLarge'}
                color={text}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {shortLabel}
              </AppText>
            </View>
          </OpacityPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', paddingHorizontal: SPACING.md },
  target: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET, padding: SPACING.xs },
  circle: { flex: 1, alignItems: 'center', justifyContent: 'center', borderWidth: 1, borderRadius: RADIUS.full },
});
