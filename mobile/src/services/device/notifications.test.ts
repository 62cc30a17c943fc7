import { HOUR_MS } from '@sampan/domain/time/durations';
import { beforeEach, expect, test, vi } from 'vitest';

const { listedRequests, setAlarm, startActivityAsync } = vi.hoisted(() => ({
  listedRequests: new Map(),
  setAlarm: vi.fn(),
  startActivityAsync: vi.fn(),
}));

vi.mock('react-native', () => ({ Platform: { OS: 'android', Version: 34 } }));
vi.mock('expo-constants', () => ({
  default: { expoConfig: { android: { package: 'hk.sampan.app' } } },
}));
vi.mock('expo-intent-launcher', () => ({ startActivityAsync }));
vi.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: {},
  setNotificationHandler() {},
  setNotificationChannelAsync() {},
  getAllScheduledNotificationsAsync: () => [...listedRequests.values()],
  cancelScheduledNotificationAsync: (id) => listedRequests.delete(id),
  scheduleNotificationAsync(request) {
    listedRequests.set(request.identifier, request);
    setAlarm(request.identifier);
  },
}));

const REMINDER = {
  id: 'lunch',
  fireAt: Date.now() + HOUR_MS,
  title: 'Reminder',
  body: 'Lunch',
  target: { screen: 'today' },
};

async function launchProcess() {
  vi.resetModules();
  return (await import('./notifications')).deviceNotifications;
}

let deviceNotifications;

beforeEach(async () => {
  listedRequests.clear();
  deviceNotifications = await launchProcess();
  await deviceNotifications.replaceScheduled([REMINDER], 'Notifications');
  vi.clearAllMocks();
});

test('an unchanged reminder is not scheduled again by the same process', async () => {
  await deviceNotifications.replaceScheduled([REMINDER], 'Notifications');

  expect(setAlarm).not.toHaveBeenCalled();
});

test('a launch sets the alarm of a reminder that is still listed', async () => {
  deviceNotifications = await launchProcess();

  await deviceNotifications.replaceScheduled([REMINDER], 'Notifications');

  expect(setAlarm).toHaveBeenCalledExactlyOnceWith(REMINDER.id);
});

test('returning from the exact-alarm settings sets each alarm again', async () => {
  await deviceNotifications.openExactAlarmSettings();

  expect(startActivityAsync).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM', {
    data: 'package:hk.sampan.app',
  });
  expect(setAlarm).toHaveBeenCalledAfter(startActivityAsync);
});

test('the exact-alarm settings do not bring back a cancelled reminder', async () => {
  await deviceNotifications.replaceScheduled([], 'Notifications');

  await deviceNotifications.openExactAlarmSettings();

  expect(listedRequests.size).toBe(0);
});
