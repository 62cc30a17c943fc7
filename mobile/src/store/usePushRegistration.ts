import { registerPushTokenContract, unregisterPushTokenContract } from '@sampan/domain/notices/api';
import { SECOND_MS } from '@sampan/domain/time/durations';
import { useCallback } from 'react';
import * as z from 'zod';

import { deviceNotifications } from '../services/device/notifications';
import { withTimeout } from '../services/sync/timing';
import { useServices } from './appServices';
import { useLocalValue, useSession, useSignOutTask } from './session/hooks';
import { useRemoteValue } from './useRemoteValue';

const TOKEN_KEY = 'registeredPushToken';
const UNREGISTER_TIMEOUT_MS = 3 * SECOND_MS;
const tokenSchema = z.string();

/** Registers the device's push token until sign-out. Returns whether a gateway has taken it. */
export function usePushRegistration(): boolean {
  const { getPushToken } = useServices();
  const { callFunction, localValues } = useSession();

  useRemoteValue(
    useCallback(async () => {
      const token = await getPushToken();
      const response = token ? await callFunction(registerPushTokenContract, { token }) : undefined;
      localValues.setValue(TOKEN_KEY, response?.isRegistered ? token : undefined);
    }, [getPushToken, callFunction, localValues]),
  );

  useSignOutTask(
    useCallback(async () => {
      const token = localValues.getValue(TOKEN_KEY, tokenSchema);
      if (!token) return;
      localValues.setValue(TOKEN_KEY, undefined);
      // Invalidating the token stops pushes even when the server cannot be told.
      const requests = [
        deviceNotifications.invalidatePushToken(),
        callFunction(unregisterPushTokenContract, { token }),
      ];
      await withTimeout(Promise.all(requests), UNREGISTER_TIMEOUT_MS);
    }, [callFunction, localValues]),
  );

  return useLocalValue(TOKEN_KEY, tokenSchema) !== undefined;
}
