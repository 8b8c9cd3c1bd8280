import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { DiscardDialog } from '../../components/forms/DiscardDialog';
import { AppHeader } from '../../components/layout/AppHeader';
import { HeaderButton } from '../../components/layout/HeaderButton';
import { Screen } from '../../components/layout/Screen';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ImageSection } from './useImageSection';

interface ImageEditorScreenProps extends PropsWithChildren {
  section: ImageSection;
  title: string;
  hasChanges: boolean;
  onSave: () => void;
  footer?: ReactNode;
}

/** A drag to the right must not start the iOS back gesture, in the resume's stack or in the root stack. */
function useDisabledBackGesture(): void {
  const navigation = useNavigation();
  useEffect(() => {
    function setGestureEnabled(gestureEnabled: boolean): void {
      navigation.setOptions({ gestureEnabled });
      navigation.getParent()?.setOptions({ gestureEnabled });
    }
    setGestureEnabled(false);
    return () => setGestureEnabled(true);
  }, [navigation]);
}

/** The frame of the cropper and the drawing pad. Close and Android Back return to the overview, asking first. */
export function ImageEditorScreen({
  section,
  title,
  hasChanges,
  onSave,
  footer,
  children,
}: ImageEditorScreenProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);

  function handleClose(): void {
    if (section.isSaving) return;
    if (hasChanges) setIsConfirming(true);
    else section.showOverview();
  }

  usePreventRemove(true, handleClose);
  useDisabledBackGesture();
  useAnnouncement(title);

  const header = (
    <AppHeader leading="close" title={title} onLeadingPress={handleClose}>
      <HeaderButton
        label="Save"
        isDisabled={!hasChanges}
        isBusy={section.isSaving || section.isOpening}
        onPress={onSave}
      />
    </AppHeader>
  );
  return (
    <Screen header={header} footer={footer}>
      {children}
      {isConfirming && <DiscardDialog onDiscard={section.showOverview} onClose={() => setIsConfirming(false)} />}
    </Screen>
  );
}
