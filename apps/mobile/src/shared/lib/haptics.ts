import * as Haptics from 'expo-haptics';

// A phone without a vibration motor rejects these calls.
const ignoreRejection = (): void => undefined;

export function playSelectionFeedback(): void {
  Haptics.selectionAsync().catch(ignoreRejection);
}

export function playSuccessFeedback(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreRejection);
}

export function playFailureFeedback(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error).catch(ignoreRejection);
}
