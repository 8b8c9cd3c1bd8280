import { router, useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { AppButton } from '../../components/controls/AppButton';
import { AppIconButton } from '../../components/controls/AppIconButton';
import { AppHeader } from '../../components/layout/AppHeader';
import { BottomActionBar } from '../../components/layout/BottomActionBar';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { hasFullName } from '../../domain/resume/sectionContent';
import { useCurrentResume } from '../../hooks/useCurrentResume';
import { useMissingImages } from '../../hooks/useMissingImages';
import { useSaveStatusStore } from '../../store/saveStatusStore';
import { AddSectionControl } from './AddSectionControl';
import { EditorMenu } from './EditorMenu';
import { MovableSections } from './MovableSections';
import { PinnedSections } from './PinnedSections';
import { SummaryCard } from './SummaryCard';

/** Renders from its first focus on, so that it does not delay a screen that a deep link opens above it. */
export function EditorScreen(): ReactNode {
  const isFocused = useIsFocused();
  const [wasFocused, setWasFocused] = useState(isFocused);
  if (isFocused && !wasFocused) setWasFocused(true);
  return wasFocused && <Editor />;
}

function Editor(): ReactNode {
  const resume = useCurrentResume();
  const missingImages = useMissingImages(resume);
  const hasFailedSave = useSaveStatusStore(({ saveStatus }) => saveStatus === 'failed');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const canPreview = hasFullName(resume);

  const header = (
    <AppHeader title={resume.title} subtitle={hasFailedSave ? 'Not saved yet' : 'Saved on this phone'}>
      <AppIconButton icon="dots-vertical" label="Resume options" onPress={() => setIsMenuOpen(true)} />
    </AppHeader>
  );
  const footer = (
    <BottomActionBar>
      {!canPreview && (
        <AppText variant="bodySmall" color="onSurfaceVariant" style={styles.reason}>
          Add your full name to see the preview
        </AppText>
      )}
      <AppButton
        icon="file-eye-outline"
        label="Preview"
        isDisabled={!canPreview}
        onPress={() => router.navigate(`/resume/${resume.id}/preview`)}
      />
    </BottomActionBar>
  );

  return (
    <Screen header={header} footer={footer}>
      <ScreenScrollView>
        <SummaryCard resume={resume} missingImages={missingImages} />
        <PinnedSections resume={resume} missingImages={missingImages} />
        <MovableSections resume={resume} missingImages={missingImages} />
        <AddSectionControl resume={resume} />
      </ScreenScrollView>
      {isMenuOpen && <EditorMenu resume={resume} onClose={() => setIsMenuOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  reason: { textAlign: 'center' },
});
