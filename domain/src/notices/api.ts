import * as z from 'zod';

import { defineCallable } from '../api/callable';

const tokenRequestSchema = z.strictObject({ token: z.string().min(1).max(1024) });

export const registerPushTokenContract = defineCallable({
  name: 'registerPushToken',
  minimumRole: 'staff',
  request: tokenRequestSchema,
  /** False when the server has no push gateway, so the device has to ring reminders itself. */
  response: z.object({ isRegistered: z.boolean() }),
});

export const unregisterPushTokenContract = defineCallable({
  name: 'unregisterPushToken',
  minimumRole: 'staff',
  request: tokenRequestSchema,
  response: z.null(),
});
