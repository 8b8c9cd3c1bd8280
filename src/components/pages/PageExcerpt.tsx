import { useIsFocused } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getTemplate } from '../../document/templates/registry';
import type { Resume } from '../../domain/resume/resumeSchema';
import type { SectionId } from '../../domain/resume/sectionIds';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useServices } from '../../hooks/useServices';
import { renderSectionExcerpt } from '../../services/pdf/renderSectionExcerpt';
import { useSettingsStore } from '../../store/settingsStore';
import { useThemeColors } from '../../theme/themes';
import { RADIUS, SPACING } from '../../theme/tokens';
import { LabeledGroup } from '../LabeledGroup';
import { PageFrame } from './PageFrame';
import { StaticPageView } from './StaticPageView';

interface PageExcerptProps {
  /** Must keep its identity between renders; each new object renders the excerpt again. */
  resume: Resume;
  sectionId: SectionId;
}

/** "On your page": one section in the resume's template, across the screen. Absent while the section prints nothing. */
export function PageExcerpt({ resume, sectionId }: PageExcerptProps): ReactNode {
  const colors = useThemeColors();
  const services = useServices();
  const settings = useSettingsStore();
  const isFocused = useIsFocused();
  const width = useWindowDimensions().width - 2 * (SPACING.lg + SPACING.md);
  const loadPage = useCallback(
    () => renderSectionExcerpt(services, resume, settings, sectionId),
    [services, resume, settings, sectionId],
  );
  const { value: page } = useAsyncValue(loadPage);
  if (!page) return null;

  const height = Math.round((width * page.heightPx) / page.widthPx);
  return (
    <LabeledGroup label="On your page" hint={`${getTemplate(resume.templateId).name} template`}>
      <View style={[styles.backdrop, { backgroundColor: colors.previewBackground }]}>
        <PageFrame width={width} height={height}>
          {isFocused && <StaticPageView page={page} width={width} height={height} />}
        </PageFrame>
      </View>
    </LabeledGroup>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: 'center', padding: SPACING.md, borderRadius: RADIUS.card },
});
