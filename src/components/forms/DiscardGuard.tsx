import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { DiscardDialog } from './DiscardDialog';

interface DiscardGuardProps {
  hasChanges: boolean;
  onDiscard?: () => void;
}

/** Asks before a screen with unsaved changes closes, by its button, Android Back or the iOS back gesture. */
export function DiscardGuard({ hasChanges, onDiscard }: DiscardGuardProps): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  if (!blockedAction) return null;
  return (
    <DiscardDialog
      onClose={() => setBlockedAction(null)}
      onDiscard={() => {
        onDiscard?.();
        navigation.dispatch(blockedAction);
      }}
    />
  );
}
