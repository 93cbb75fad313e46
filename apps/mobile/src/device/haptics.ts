import * as Haptics from "expo-haptics";

/** Confirms a pull, a return or a scan. */
export function playSuccessHaptic(): void {
  playHaptic(Haptics.NotificationFeedbackType.Success);
}

export function playErrorHaptic(): void {
  playHaptic(Haptics.NotificationFeedbackType.Error);
}

function playHaptic(type: Haptics.NotificationFeedbackType): void {
  // Rejects on a device without a vibration motor.
  Haptics.notificationAsync(type).catch(() => undefined);
}
