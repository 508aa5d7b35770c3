import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

/** Signals a result by haptic and reads `announcement` to screen reader users. */
export function announceOutcome(isSuccess: boolean, announcement: string): void {
  void notificationAsync(isSuccess ? NotificationFeedbackType.Success : NotificationFeedbackType.Error);
  AccessibilityInfo.announceForAccessibility(announcement);
}
