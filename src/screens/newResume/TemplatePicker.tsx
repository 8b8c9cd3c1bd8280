import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SamplePage } from '../../components/pages/SamplePage';
import { TitleRow } from '../../components/TitleRow';
import { TEMPLATES } from '../../document/templates/registry';
import type { Template } from '../../document/templates/template';
import { playHaptic } from '../../services/playHaptic';
import { MIN_TOUCH_TARGET, SPACING } from '../../theme/tokens';
import { NoPhotoBadge } from '../templates/NoPhotoBadge';
import { SelectionRing } from '../templates/SelectionRing';
import { TemplateRadio } from '../templates/TemplateRadio';
import { TemplateCarousel } from './TemplateCarousel';

const MINIATURE_WIDTH = 34;

interface TemplatePickerProps {
  value: Template;
  onChange: (template: Template) => void;
}

/** A carousel with a row of miniatures. It grows to fill its parent. */
export function TemplatePicker({ value, onChange }: TemplatePickerProps): ReactNode {
  const selectedIndex = TEMPLATES.indexOf(value);

  function handleSelect(index: number): void {
    Keyboard.dismiss();
    const template = TEMPLATES[index];
    if (!template || template === value) return;
    playHaptic('selection');
    onChange(template);
  }

  return (
    <>
      <View style={styles.title}>
        <TitleRow title="Choose a template" hint={`${selectedIndex + 1} of ${TEMPLATES.length}`} />
      </View>
      <TemplateCarousel selectedIndex={selectedIndex} onSelect={handleSelect} />
      <View style={styles.caption}>
        <View style={styles.captionText}>
          <AppText variant="titleMedium">{value.name}</AppText>
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {value.audience}
          </AppText>
        </View>
        {!value.hasPhoto && <NoPhotoBadge />}
      </View>
      <View role="radiogroup" aria-label="Template" style={styles.miniatures}>
        {TEMPLATES.map((template, index) => (
          <TemplateRadio
            key={template.id}
            template={template}
            isSelected={template === value}
            onSelect={() => handleSelect(index)}
            style={styles.miniature}
          >
            <View>
              <SamplePage name={template.id} width={MINIATURE_WIDTH} />
              {template === value && <SelectionRing />}
            </View>
          </TemplateRadio>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACING.xl, paddingVertical: SPACING.sm },
  caption: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xl, paddingTop: SPACING.md },
  captionText: { flex: 1 },
  miniatures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', paddingHorizontal: 11 },
  miniature: { width: MIN_TOUCH_TARGET, alignItems: 'center', paddingVertical: SPACING.md },
});
