/** The operating system's side of expo-notifications. */
export const notificationCenter = {
  permission: { granted: false, canAskAgain: true },
  scheduledRequests: new Map(),
  channelIds: new Set(),
  launchResponse: null,
  responseListeners: new Set(),
};

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export const setNotificationHandler = jest.fn();
export const dismissAllNotificationsAsync = jest.fn(async () => {});
export const unregisterForNotificationsAsync = jest.fn(async () => {});
export const getDevicePushTokenAsync = jest.fn(() => Promise.reject('No push credentials'));

export const getPermissionsAsync = async () => notificationCenter.permission;
export const setNotificationChannelAsync = async (id) => notificationCenter.channelIds.add(id);
export const getAllScheduledNotificationsAsync = async () => [
  ...notificationCenter.scheduledRequests.values(),
];
export const scheduleNotificationAsync = async (request) =>
  notificationCenter.scheduledRequests.set(request.identifier, request);
export const cancelScheduledNotificationAsync = async (id) =>
  notificationCenter.scheduledRequests.delete(id);
export const cancelAllScheduledNotificationsAsync = async () =>
  notificationCenter.scheduledRequests.clear();
export const getLastNotificationResponse = () => notificationCenter.launchResponse;

export async function requestPermissionsAsync() {
  notificationCenter.permission = { granted: true, canAskAgain: true };
  return notificationCenter.permission;
}

export function clearLastNotificationResponse() {
  notificationCenter.launchResponse = null;
}

export function addNotificationResponseReceivedListener(listener) {
  notificationCenter.responseListeners.add(listener);
  return { remove: () => notificationCenter.responseListeners.delete(listener) };
}
