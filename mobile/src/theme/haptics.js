import * as Haptics from 'expo-haptics';

const PLAYERS = {
  selection: () => Haptics.selectionAsync(),
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** Plays `selection`, `tap`, `success` or `error`. A device without haptics stays silent. */
export function playHaptic(name) {
  PLAYERS[name]().catch(() => {});
}
