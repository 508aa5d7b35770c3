import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { Reminders, ScheduledReminder } from './reminders';

const CHANNEL_ID = 'daily-reminder';

/** Android needs a channel to show a notification, and from version 13 to show the permission prompt. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Lernerinnerung',
    importance: Notifications.AndroidImportance.DEFAULT,
    showBadge: false,
  });
}

/** On Android, `granted` stays true when the user has turned the app's notifications off; `status` does not. */
function isGranted({ status }: Notifications.NotificationPermissionsStatus): boolean {
  return status === 'granted';
}

async function requestPermission(): Promise<boolean> {
  await createAndroidChannel();
  return isGranted(await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }));
}

async function replaceSchedule(reminders: ScheduledReminder[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  if (reminders.length === 0) return;
  // A backup restores the setting on a new phone, but not the channel.
  await createAndroidChannel();
  for (const { date, title, body } of reminders) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
    });
  }
}

function addTapListener(listener: () => void): () => void {
  function handleResponse(): void {
    // The library keeps the last response until it is cleared, so the next listener would receive it again.
    Notifications.clearLastNotificationResponse();
    listener();
  }
  if (Notifications.getLastNotificationResponse()) handleResponse();
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

/** No notification handler is set, so a reminder that is due while the app is open is not shown. */
export function createDeviceReminders(): Reminders {
  return {
    hasPermission: async () => isGranted(await Notifications.getPermissionsAsync()),
    requestPermission,
    replaceSchedule,
    openSystemSettings: () => Linking.openSettings(),
    addTapListener,
  };
}
