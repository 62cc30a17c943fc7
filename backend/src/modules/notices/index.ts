import { registerPushTokenContract, unregisterPushTokenContract } from '@sampan/domain/notices/api';
import { isLiveRecord } from '@sampan/domain/records/collections';

import {
  defineHandler,
  defineTrigger,
  type BackendContext,
  type BackendModule,
} from '../../common/module';
import { addDailyDigests } from './dailyDigest';
import { deliverPushes } from './deliverPushes';
import { notifyAssignedStaff, notifyParticipants } from './editNotices';
import type { PushGateway } from './PushGateway';
import { assignPushToken, queryTokenHolders, removePushToken } from './pushTokens';
import { addDueReminders } from './reminders';
import { removeExpiredNotices } from './removeExpiredNotices';

export interface NoticesContext extends BackendContext {
  pushGateway?: PushGateway;
}

export function createNoticesModule(context: NoticesContext): BackendModule {
  const { database, pushGateway } = context;
  return {
    editEffects: [notifyParticipants, notifyAssignedStaff],
    callables: [
      defineHandler(registerPushTokenContract, async ({ token }, actor) => {
        if (!pushGateway) return { isRegistered: false };
        await pushGateway.register(token);
        await assignPushToken(database, actor.id, token);
        return { isRegistered: true };
      }),
      defineHandler(unregisterPushTokenContract, async ({ token }, actor) => {
        await removePushToken(database, actor.id, token);
        return null;
      }),
    ],
    triggers: [
      // A trigger covers both signing out and being disabled, and is retried if the gateway fails.
      defineTrigger({
        name: 'releasePushTokens',
        collection: 'staff',
        event: 'updated',
        async handle({ before, after }) {
          if (!pushGateway || !isLiveRecord(before) || after.deleted) return;
          for (const token of before.pushTokens.filter(
            (held) => !after.pushTokens.includes(held),
          )) {
            const holders = await queryTokenHolders(database, token);
            if (holders.length === 0) await pushGateway.unregister(token);
          }
        },
      }),
    ],
    jobs: [
      {
        name: 'sendNotifications',
        schedule: '* * * * *',
        async run() {
          await addDueReminders(context);
          await addDailyDigests(context);
          if (pushGateway) await deliverPushes(context, pushGateway);
        },
      },
      {
        name: 'removeExpiredNotices',
        schedule: '0 3 * * *',
        run: () => removeExpiredNotices(context),
      },
    ],
  };
}
