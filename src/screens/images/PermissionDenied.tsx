import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { AppButton } from '../../components/controls/AppButton';
import { EmptyState } from '../../components/EmptyState';
import { AppHeader } from '../../components/layout/AppHeader';
import { Screen } from '../../components/layout/Screen';
import { navigateBack } from '../../components/navigateBack';
import { BadgedPageIllustration } from '../../components/pages/BadgedPageIllustration';
import { SECTION_LABELS } from '../../components/resume/sectionLabels';
import { getTemplate } from '../../document/templates/registry';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCurrentResume } from '../../hooks/useCurrentResume';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useServices } from '../../hooks/useServices';
import type { ImageSource } from '../../services/interfaces/images';
import type { ImageSection } from './useImageSection';

const CONTENT_BY_SOURCE = {
  gallery: {
    icon: 'image-off-outline',
    title: 'Photo access is off',
    instruction: 'To choose a picture, allow Hireleaf to see your photos in system settings.',
    alternative: { source: 'camera', icon: 'camera-outline', label: 'Use the camera' },
  },
  camera: {
    icon: 'camera-off-outline',
    title: 'Camera access is off',
    instruction: 'To take a picture, allow Hireleaf to use the camera in system settings.',
    alternative: { source: 'gallery', icon: 'image-outline', label: 'Use the gallery' },
  },
} as const;

/** Explains a denied permission, until the app returns to the foreground with that permission granted. */
export function PermissionDenied({ section, source }: { section: ImageSection; source: ImageSource }): ReactNode {
  const { imagePicker, systemSettings } = useServices();
  const template = getTemplate(useCurrentResume().templateId);
  const { runTask } = useExclusiveTask(() => 'Could not open settings.');
  const { icon, title, instruction, alternative } = CONTENT_BY_SOURCE[source];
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
        <AppButton
          icon="open-in-new"
          label="Open settings"
          onPress={() => runTask(() => systemSettings.openSettings())}
        />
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
