import Constants from 'expo-constants';
import { startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import * as z from 'zod';

import { SerialExecutor } from '../SerialExecutor';
import type {
  DeviceNotifications,
  LocalNotification,
  NotificationPermission,
} from './notificationTypes';

const CHANNEL_ID = 'default';
/** Android 12, from which an exact alarm needs a permission. */
const EXACT_ALARM_API_LEVEL = 31;

const targetSchema = z.discriminatedUnion('screen', [
  z.object({ screen: z.literal('today') }),
  z.object({ screen: z.literal('entry'), entryId: z.string() }),
]);

const executor = new SerialExecutor();
/**
 * What this process has scheduled, by id. A force stop or the loss of the exact-alarm permission
 * ends the process and cancels Android's alarms, yet expo-notifications still lists their requests.
 */
const scheduledNotifications = new Map<string, LocalNotification>();

// Without a handler, nothing is shown while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android 13 reports "denied" before the first request, so `canAskAgain` decides. */
function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function createChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Replaces the request with the same id. */
async function scheduleNotification(notification: LocalNotification): Promise<void> {
  const { id, fireAt, title, body, target } = notification;
  if (fireAt <= Date.now()) return;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: target, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: fireAt,
      channelId: CHANNEL_ID,
    },
  });
  scheduledNotifications.set(id, notification);
}

async function replaceScheduled(notifications: readonly LocalNotification[], channelName: string) {
  await createChannel(channelName);
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  const listedIds = requests.map(({ identifier }) => identifier);
  for (const listedId of listedIds) {
    if (notifications.some(({ id }) => id === listedId)) continue;
    scheduledNotifications.delete(listedId);
    await Notifications.cancelScheduledNotificationAsync(listedId);
  }

  for (const notification of notifications) {
    const { id, title, body } = notification;
    const previous = scheduledNotifications.get(id);
    const isCurrent = listedIds.includes(id) && previous?.title === title && previous.body === body;
    if (!isCurrent) await scheduleNotification(notification);
  }
}

/** An alarm that was set without the permission stays inexact, so each is set again on return. */
async function openExactAlarmSettings(): Promise<void> {
  await startActivityAsync('android.settings.REQUEST_SCHEDULE_EXACT_ALARM', {
    data: `package:${Constants.expoConfig?.android?.package}`,
  });
  await executor.run(async () => {
    for (const notification of scheduledNotifications.values()) {
      await scheduleNotification(notification);
    }
  });
}

export const deviceNotifications: DeviceNotifications = {
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

  async requestPermission(channelName) {
    // Android shows its prompt only once a channel exists.
    await createChannel(channelName);
    return toPermission(await Notifications.requestPermissionsAsync());
  },

  openSettings: () => Linking.openSettings(),

  openExactAlarmSettings:
    Platform.OS === 'android' && Platform.Version >= EXACT_ALARM_API_LEVEL
      ? openExactAlarmSettings
      : undefined,

  async getPushToken() {
    try {
      // The device token, because Expo's own token belongs to a hosted service.
      return String((await Notifications.getDevicePushTokenAsync()).data);
    } catch (error) {
      console.info('No push token; this is expected in a build without push credentials.', error);
      return null;
    }
  },

  invalidatePushToken: () => Notifications.unregisterForNotificationsAsync(),

  replaceScheduled: (notifications, channelName) =>
    executor.run(() => replaceScheduled(notifications, channelName)),

  removeAll: () =>
    executor.run(async () => {
      scheduledNotifications.clear();
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    }),

  subscribeToTaps(listener) {
    const handleResponse = ({ notification }: Notifications.NotificationResponse) => {
      Notifications.clearLastNotificationResponse();
      listener(targetSchema.safeParse(notification.request.content.data).data);
    };
    // The tap that launched the app happened before any listener existed.
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
