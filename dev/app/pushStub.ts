import { showToast } from '@sampan/mobile/src/components/Toast';
import type { AppServices } from '@sampan/mobile/src/services/appServices';
import { generateId } from '@sampan/mobile/src/services/device/generateId';
import { deviceNotifications } from '@sampan/mobile/src/services/device/notifications';
import { reportError } from '@sampan/mobile/src/services/reportError';
import { initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  getFirestore,
  onSnapshot,
  query,
  where,
} from 'firebase/firestore';
import { Platform } from 'react-native';
import * as z from 'zod';

import type { Ports } from '../addresses';
import { EMULATOR_SETTINGS } from './connectEmulators';

const TOKEN_KEY = 'dev/pushToken';
const messageSchema = z.object({
  staffIds: z.array(z.string()),
  title: z.string(),
  body: z.string(),
});

async function showPush(title: string, body: string): Promise<void> {
  if ((await deviceNotifications.getPermission()) !== 'granted') return;
  if (Platform.OS === 'web') return showToast(`${title}: ${body}`, { tone: 'info' });
  const { scheduleNotificationAsync } = await import('expo-notifications');
  await scheduleNotificationAsync({ content: { title, body }, trigger: null });
}

function listenForPushes({ firebase }: AppServices, host: string, ports: Ports): void {
  const firestore = getFirestore(initializeApp(EMULATOR_SETTINGS, 'push'));
  // The emulator exempts the token "owner" from the rules, which deny this collection to everyone.
  connectFirestoreEmulator(firestore, host, ports.firestore, { mockUserToken: 'owner' });
  const newMessages = query(
    collection(firestore, 'devPushMessages'),
    where('sentAt', '>', new Date()),
  );

  onSnapshot(newMessages, (snapshot) => {
    for (const change of snapshot.docChanges().filter(({ type }) => type === 'added')) {
      const { staffIds, title, body } = messageSchema.parse(change.doc.data());
      if (!staffIds.includes(firebase.auth.currentUser?.uid ?? '')) continue;
      showPush(title, body).catch((error: unknown) => reportError('show a local push', error));
    }
  });
}

/** Replaces the push service: it issues a token, and shows what the local gateway sends. */
export function createPushStub(
  services: AppServices,
  host: string,
  ports: Ports,
): AppServices['getPushToken'] {
  let isListening = false;
  return async () => {
    if (!isListening) listenForPushes(services, host, ports);
    isListening = true;

    const [storedToken] = await services.storage.getItems([TOKEN_KEY]);
    const token = storedToken ?? generateId();
    if (!storedToken) await services.storage.setItem(TOKEN_KEY, token);
    return token;
  };
}
