import * as Haptics from 'expo-haptics';

const HAPTIC_PLAYERS = {
  selection: (): Promise<void> => Haptics.selectionAsync(),
  impact: (): Promise<void> => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: (): Promise<void> => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: (): Promise<void> => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: (): Promise<void> => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(hapticType: keyof typeof HAPTIC_PLAYERS): void {
  void HAPTIC_PLAYERS[hapticType]();
}
