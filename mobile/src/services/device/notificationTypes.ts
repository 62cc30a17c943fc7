export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** Where a tap leads. A push from the gateway has no target, and opens the bell. */
export type NotificationTarget = { screen: 'today' } | { screen: 'entry'; entryId: string };

export interface LocalNotification {
  id: string;
  /** A notification whose time has passed is neither scheduled nor cancelled. */
  fireAt: number;
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface DeviceNotifications {
  getPermission(): Promise<NotificationPermission>;
  /** `channelName` is what Android's settings call these notifications. */
  requestPermission(channelName: string): Promise<NotificationPermission>;
  /** Undefined in a browser, where a page cannot open its own settings. */
  openSettings?: () => Promise<void>;
  /** Android 12 and later only. A reminder can ring late until the person allows exact alarms. */
  openExactAlarmSettings?: () => Promise<void>;
  /** Resolves to null when the device cannot receive pushes. */
  getPushToken(): Promise<string | null>;
  invalidatePushToken(): Promise<void>;
  replaceScheduled(notifications: readonly LocalNotification[], channelName: string): Promise<void>;
  /** Removes scheduled and delivered notifications. */
  removeAll(): Promise<void>;
  subscribeToTaps(listener: (target: NotificationTarget | undefined) => void): () => void;
}
