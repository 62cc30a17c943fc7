import { create } from 'zustand';

import { deviceNotifications } from '../services/device/notifications';
import type { NotificationPermission } from '../services/device/notificationTypes';
import { reportError } from '../services/reportError';

/** Undefined until the device has answered. */
export const useNotificationPermission = create<NotificationPermission | undefined>(
  () => undefined,
);

function storePermission(request: Promise<NotificationPermission>): void {
  request.then(
    (permission) => useNotificationPermission.setState(permission),
    (error: unknown) => reportError('get the notification permission', error),
  );
}

export function refreshNotificationPermission(): void {
  storePermission(deviceNotifications.getPermission());
}

/** Does nothing once the person has answered. */
export function requestNotificationPermission(channelName: string): void {
  if (useNotificationPermission.getState() !== 'undetermined') return;
  storePermission(deviceNotifications.requestPermission(channelName));
}
