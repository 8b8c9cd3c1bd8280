import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { dismissSnackbar, useSnackbarStore, type SnackbarMessage } from '../../store/snackbarStore';
import { useThemeColors } from '../../theme/themes';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { OpacityPressable } from '../controls/OpacityPressable';

const MESSAGE_TIMEOUT_MS = 5000;
const ACTION_TIMEOUT_MS = 8000;

export function TransientSnackbar(): ReactNode {
  const message = useSnackbarStore((state) => state.transientMessage);

  useEffect(() => {
    if (!message) return;
    const timeout = setTimeout(dismissSnackbar, message.action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [message]);

  return message && <Snackbar {...message} onDismiss={dismissSnackbar} />;
}

export function PersistentSnackbar(): ReactNode {
  const message = useSnackbarStore((state) => state.persistentMessage);
  if (!message) return null;
  return (
    <View style={styles.persistent}>
      <Snackbar {...message} />
    </View>
  );
}

function Snackbar({ text, action, onDismiss }: SnackbarMessage & { onDismiss?: () => void }): ReactNode {
  const colors = useThemeColors();
  useAnnouncement(text);

  function handleAction(): void {
    onDismiss?.();
    action?.onPress();
  }

  return (
    <Animated.View
      entering={FadeIn.duration(150)}
      style={[styles.snackbar, { backgroundColor: colors.inverseSurface, boxShadow: `0 2px 12px ${colors.shadow}` }]}
    >
      <AppText role="alert" color="inverseOnSurface" style={styles.text}>
        {text}
      </AppText>
      {action && (
        <OpacityPressable role="button" aria-label={action.label} onPress={handleAction} style={styles.action}>
          <AppText variant="labelLarge" color="inversePrimary">
            {action.label}
          </AppText>
        </OpacityPressable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  persistent: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  snackbar: { minHeight: MIN_TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.input },
  text: { flex: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  action: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: SPACING.lg },
});
