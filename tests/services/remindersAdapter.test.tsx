import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDeviceReminders } from '@/services/remindersAdapter';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const notifications = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;

beforeEach(() =>
  Object.values(notifications)
    .filter(jest.isMockFunction)
    .forEach((mock) => mock.mockReset()),
);
afterEach(() => jest.restoreAllMocks());

it('has no permission when notifications are turned off although granted is true', async () => {
  notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: true });

  expect(await createDeviceReminders().hasPermission()).toBe(false);
});

it('creates the Android channel before it requests permission', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const calls: string[] = [];
  notifications.setNotificationChannelAsync.mockImplementation(async () => calls.push('channel'));
  notifications.requestPermissionsAsync.mockImplementation(async () => {
    calls.push('request');
    return { status: 'granted' };
  });

  await createDeviceReminders().requestPermission();

  expect(calls).toEqual(['channel', 'request']);
});

it('schedules a dated trigger on the reminder channel', async () => {
  const date = new Date('2026-05-10T17:00:00Z');

  await createDeviceReminders().replaceSchedule([{ date, title: 'Titel', body: 'Text' }]);

  expect(notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: { title: 'Titel', body: 'Text', sound: true },
    trigger: { type: 'date', date, channelId: 'daily-reminder' },
  });
});

it('cancels the previous reminders for an empty schedule', async () => {
  await createDeviceReminders().replaceSchedule([]);

  expect(notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
});

it('reports the tap that launched the app to the first listener only', () => {
  notifications.getLastNotificationResponse.mockReturnValue({ actionIdentifier: 'default' });
  notifications.clearLastNotificationResponse.mockImplementation(() =>
    notifications.getLastNotificationResponse.mockReturnValue(null),
  );
  const listener = jest.fn();

  createDeviceReminders().addTapListener(listener);
  createDeviceReminders().addTapListener(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});
