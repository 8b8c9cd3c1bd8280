import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AccentSwatches } from '../../components/controls/AccentSwatches';
import { AppButton } from '../../components/controls/AppButton';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { TEMPLATES } from '../../document/templates/registry';
import { getDefaultAccentColor } from '../../domain/resume/templateDefaults';
import { updateSettings, useSettingsStore } from '../../store/settingsStore';
import { SPACING } from '../../theme/tokens';

export function AccentColorsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const settings = useSettingsStore();
  const { accentColorByTemplateId } = settings;

  function handleChange(templateId: string, accentColor: string): void {
    updateSettings({ accentColorByTemplateId: { ...accentColorByTemplateId, [templateId]: accentColor } });
  }

  return (
    <BottomSheet
      title="Accent colors"
      subtitle="Used when you create a resume or switch its template."
      onClose={onClose}
    >
      <View style={styles.templates}>
        {TEMPLATES.map((template) => (
          <AccentSwatches
            key={template.id}
            label={template.name}
            value={getDefaultAccentColor(template, settings)}
            onChange={(accentColor) => handleChange(template.id, accentColor)}
          />
        ))}
      </View>
      <View style={styles.actions}>
        <AppButton
          variant="text"
          label="Reset colors"
          isDisabled={Object.keys(accentColorByTemplateId).length === 0}
          onPress={() => updateSettings({ accentColorByTemplateId: {} })}
        />
        <AppButton label="Done" onPress={onClose} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  templates: { gap: SPACING.sm, paddingVertical: SPACING.xs, paddingLeft: SPACING.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xxl,
  },
});
