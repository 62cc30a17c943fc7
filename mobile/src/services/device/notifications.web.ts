import { DAY_MS } from '@sampan/domain/time/durations';

import { reportError } from '../reportError';
import type {
  DeviceNotifications,
  LocalNotification,
  NotificationTarget,
} from './notificationTypes';

/** setTimeout overflows at about 25 days. */
const MAX_DELAY_MS = 20 * DAY_MS;

const timers = new Set<ReturnType<typeof setTimeout>>();
const tapListeners = new Set<(target: NotificationTarget) => void>();

function showNotification({ id, title, body, target }: LocalNotification): void {
  try {
    new Notification(title, { body, tag: id }).onclick = () => {
      window.focus();
      tapListeners.forEach((listener) => listener(target));
    };
  } catch (error) {
    // Chrome on Android shows notifications only from a service worker.
    reportError('show a browser notification', error);
  }
}

function clearTimers(): void {
  timers.forEach((timer) => clearTimeout(timer));
  timers.clear();
}

/** A browser rings reminders only while the tab is open, and has no push token. */
export const deviceNotifications: DeviceNotifications = {
  async getPermission() {
    // Safari on iOS has no Notification API in an ordinary tab.
    if (!('Notification' in window)) return 'denied';
    const { state } = await navigator.permissions.query({ name: 'notifications' });
    return state === 'prompt' ? 'undetermined' : state;
  },

  async requestPermission() {
    await Notification.requestPermission();
    return this.getPermission();
  },

  getPushToken: async () => null,
  invalidatePushToken: async () => undefined,

  async replaceScheduled(notifications) {
    clearTimers();
    for (const notification of notifications) {
      const delayMs = notification.fireAt - Date.now();
      if (delayMs > 0 && delayMs < MAX_DELAY_MS)
        timers.add(setTimeout(() => showNotification(notification), delayMs));
    }
  },

  removeAll: async () => clearTimers(),

  subscribeToTaps(listener) {
    tapListeners.add(listener);
    return () => void tapListeners.delete(listener);
  },
};
