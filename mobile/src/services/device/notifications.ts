import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import * as z from 'zod';

import { SerialExecutor } from '../sync/timing';
import type {
  DeviceNotifications,
  LocalNotification,
  NotificationPermission,
} from './notificationTypes';

const CHANNEL_ID = 'default';

const targetSchema = z.discriminatedUnion('screen', [
  z.object({ screen: z.literal('today') }),
  z.object({ screen: z.literal('entry'), entryId: z.string() }),
]);

const executor = new SerialExecutor();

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

async function replaceScheduled(notifications: readonly LocalNotification[], channelName: string) {
  await createChannel(channelName);
  const scheduledRequests = await Notifications.getAllScheduledNotificationsAsync();
  for (const { identifier } of scheduledRequests) {
    if (notifications.some(({ id }) => id === identifier)) continue;
    await Notifications.cancelScheduledNotificationAsync(identifier);
  }

  for (const { id, fireAt, title, body, target } of notifications) {
    const content = scheduledRequests.find(({ identifier }) => identifier === id)?.content;
    if (fireAt <= Date.now() || (content?.title === title && content.body === body)) continue;
    // A request replaces the earlier one with the same identifier.
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: target, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: fireAt,
        channelId: CHANNEL_ID,
      },
    });
  }
}

export const deviceNotifications: DeviceNotifications = {
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

  async requestPermission(channelName) {
    // Android shows its prompt only once a channel exists.
    await createChannel(channelName);
    return toPermission(await Notifications.requestPermissionsAsync());
  },

  openSettings: () => Linking.openSettings(),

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
