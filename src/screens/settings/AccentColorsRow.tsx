import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../components/AppIcon';
import { ListRow } from '../../components/lists/ListRow';
import { TEMPLATES } from '../../document/templates/registry';
import { getDefaultAccentColor } from '../../domain/resume/templateDefaults';
import { useIsLargeFontScale } from '../../hooks/useIsLargeFontScale';
import { useSettingsStore } from '../../store/settingsStore';
import { useThemeColors } from '../../theme/themes';
import { RADIUS } from '../../theme/tokens';
import { AccentColorsSheet } from './AccentColorsSheet';

export function AccentColorsRow(): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isLargeFontScale = useIsLargeFontScale();
  const trailing = (
    <>
      {!isLargeFontScale && <AccentDots />}
      <AppIcon name="chevron-right" />
    </>
  );

  return (
    <>
      <ListRow
        title="Accent colors"
        subtitle="Default per template"
        trailing={trailing}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <AccentColorsSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function AccentDots(): ReactNode {
  const colors = useThemeColors();
  const settings = useSettingsStore();
  return (
    <View style={styles.dots}>
      {TEMPLATES.map((template) => (
        <View
          key={template.id}
          style={[
            styles.dot,
            { backgroundColor: getDefaultAccentColor(template, settings), borderColor: colors.surface },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row' },
  dot: { width: 22, height: 22, marginRight: -7, borderWidth: 2, borderRadius: RADIUS.full },
});
