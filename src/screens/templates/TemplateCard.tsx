import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { PageThumbnail } from '../../components/pages/PageThumbnail';
import { SamplePage } from '../../components/pages/SamplePage';
import type { Template } from '../../document/templates/template';
import type { Resume } from '../../domain/resume/resumeSchema';
import { switchTemplate } from '../../domain/resume/templateDefaults';
import { useSettingsStore } from '../../store/settingsStore';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../theme/tokens';
import { NoPhotoBadge } from './NoPhotoBadge';
import { SelectionRing } from './SelectionRing';
import { TemplateRadio } from './TemplateRadio';

// At this scale the audience is as large as the capped name above it.
const MAX_AUDIENCE_FONT_SCALE = 1.5;

interface TemplateCardProps {
  template: Template;
  resume: Resume;
  /** Shows the template's sample page instead of `resume`. */
  isSample: boolean;
  isVisible: boolean;
  width: number;
  onSelect: () => void;
}

export function TemplateCard({ template, resume, isSample, isVisible, width, onSelect }: TemplateCardProps): ReactNode {
  const settings = useSettingsStore();
  const isSelected = template.id === resume.templateId;
  const displayedResume = useMemo(
    () => (isSelected ? resume : switchTemplate(resume, template, settings)),
    [isSelected, resume, template, settings],
  );

  return (
    <TemplateRadio template={template} isSelected={isSelected} onSelect={onSelect} style={{ width }}>
      <View>
        {isSample ? (
          <SamplePage name={template.id} width={width} />
        ) : (
          <PageThumbnail resume={displayedResume} width={width} isVisible={isVisible} />
        )}
        {isSelected && <SelectionRing />}
        {!template.hasPhoto && <NoPhotoBadge style={styles.badge} />}
      </View>
      <View style={styles.nameRow}>
        <AppText
          variant="titleSmall"
          color={isSelected ? 'primary' : 'onSurface'}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.name}
        >
          {template.name}
        </AppText>
        {isSelected && <AppIcon name="check-circle" color="primary" />}
      </View>
      <AppText variant="bodySmall" color="onSurfaceVariant" maxFontSizeMultiplier={MAX_AUDIENCE_FONT_SCALE}>
        {template.audience}
      </AppText>
    </TemplateRadio>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', bottom: SPACING.sm, left: SPACING.sm },
  nameRow: { minHeight: 26, flexDirection: 'row', alignItems: 'center', marginTop: SPACING.sm },
  name: { flex: 1 },
});
