import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { AppButton } from '../../components/controls/AppButton';
import { EmptyState } from '../../components/EmptyState';
import { AppHeader } from '../../components/layout/AppHeader';
import { Screen } from '../../components/layout/Screen';
import { navigateBack } from '../../components/navigation/navigateBack';
import { BadgedPageIllustration } from '../../components/pages/BadgedPageIllustration';
import { SECTION_LABELS } from '../../components/resume/sectionLabels';
import { getTemplate } from '../../document/templates/registry';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCurrentResume } from '../../hooks/useCurrentResume';
import { useServices } from '../../hooks/useServices';
import type { ImageSource } from '../../services/interfaces/images';
import { DENIED_CONTENT_BY_SOURCE } from './deniedContent';
import type { ImageSection } from './useImageSection';

/** Explains a denied permission, until the app returns to the foreground with that permission granted. */
export function PermissionDenied({ section, source }: { section: ImageSection; source: ImageSource }): ReactNode {
  const { imagePicker } = useServices();
  const template = getTemplate(useCurrentResume().templateId);
  const { icon, title, instruction, alternative } = DENIED_CONTENT_BY_SOURCE[source];
  useAnnouncement(title);

  const recheckPermission = useEffectEvent(async (appState: AppStateStatus) => {
    if (appState === 'active' && (await imagePicker.hasPermission(source))) section.showOverview();
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => recheckPermission(appState));
    return () => subscription.remove();
  }, []);

  return (
    <Screen header={<AppHeader title={SECTION_LABELS[section.kind].title} />}>
      <EmptyState
        illustration={<BadgedPageIllustration icon={icon} tone="warning" sampleName={template.id} />}
        title={title}
        text={`${instruction} Your resume also works without one.`}
      >
        <AppButton icon="open-in-new" label="Open settings" onPress={section.openSettings} />
        <AppButton
          variant="tonal"
          icon={alternative.icon}
          label={alternative.label}
          onPress={() => section.pickImage(alternative.source)}
        />
        <AppButton
          variant="text"
          label={section.imagePath ? `Keep the current ${section.kind}` : `Continue without a ${section.kind}`}
          onPress={navigateBack}
        />
      </EmptyState>
    </Screen>
  );
}
