import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AccentSwatches } from '../../components/controls/AccentSwatches';
import { AppHeader } from '../../components/layout/AppHeader';
import { BottomActionBar } from '../../components/layout/BottomActionBar';
import { Screen } from '../../components/layout/Screen';
import type { Template } from '../../document/templates/template';
import { countSectionContent, hasFullName } from '../../domain/resume/sectionContent';
import { setCustomAccentColor } from '../../domain/resume/styleOperations';
import { switchTemplate } from '../../domain/resume/templateDefaults';
import { useCurrentResume } from '../../hooks/useCurrentResume';
import { playHaptic } from '../../services/playHaptic';
import { updateResume } from '../../store/resumeStore';
import { useSettingsStore } from '../../store/settingsStore';
import { SPACING } from '../../theme/tokens';
import { TemplateGrid } from './TemplateGrid';

export function TemplateScreen(): ReactNode {
  const resume = useCurrentResume();
  const settings = useSettingsStore();
  const hasContent = resume.sectionOrder.some((sectionId) => countSectionContent(resume, sectionId) > 0);
  // Nearly blank pages would not show how the templates differ.
  const isSample = !hasFullName(resume) || !hasContent;

  function handleSelect(template: Template): void {
    if (template.id === resume.templateId) return;
    playHaptic('selection');
    updateResume(resume.id, (current) => switchTemplate(current, template, settings));
  }

  function handleAccentChange(accentColor: string): void {
    updateResume(resume.id, (current) => setCustomAccentColor(current, accentColor));
  }

  const subtitle = isSample ? 'Samples until you add your content' : 'Your content stays the same';
  const footer = (
    <BottomActionBar style={styles.footer}>
      {/* The key scrolls the new template's accent into view. */}
      <AccentSwatches
        key={resume.templateId}
        label="Accent color"
        value={resume.accentColor}
        onChange={handleAccentChange}
      />
    </BottomActionBar>
  );
  return (
    <Screen
      header={<AppHeader title="Template" subtitle={subtitle} />}
      footer={footer}
      backgroundColor="previewBackground"
    >
      <TemplateGrid resume={resume} isSample={isSample} onSelect={handleSelect} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: 0, paddingBottom: SPACING.xs },
});
