import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import type { Database } from '@sampan/backend/src/common/database';
import type { PushGateway } from '@sampan/backend/src/modules/notices/PushGateway';
import type { DocumentData } from '@sampan/domain/records/documentCodec';
import { SECOND_MS } from '@sampan/domain/time/durations';

/** Its `mode` is "up", "slow" or "down". `npm run dev:push -- MODE` sets it. */
export const GATEWAY_STATE_PATH = 'devState/pushGateway';
const SLOW_DELAY_MS = 20 * SECOND_MS;

/** Logs each message and stores it in `devPushMessages`, where the dev app and tests read it. */
export function createLocalPushGateway(database: Database): PushGateway {
  const simulateNetwork = async () => {
    const mode = (await database.getDocument(GATEWAY_STATE_PATH))?.mode;
    if (mode === 'down') throw new Error('The local push gateway is down');
    if (mode === 'slow') await sleep(SLOW_DELAY_MS);
  };
  const storeDocument = (path: string, data: DocumentData) =>
    database.runTransaction(async (transaction) =>
      transaction.writeDocument({ operation: 'set', path, data }),
    );
  const storeToken = async (token: string, isRegistered: boolean) => {
    await simulateNetwork();
    await storeDocument(`devPushTokens/${encodeURIComponent(token)}`, { isRegistered });
  };

  return {
    register: (token) => storeToken(token, true),
    unregister: (token) => storeToken(token, false),
    async send(staffIds, title, body) {
      await simulateNetwork();
      console.log(`Push to ${staffIds.join(', ')}: ${title}: ${body}`);
      await storeDocument(`devPushMessages/${randomUUID()}`, {
        staffIds,
        title,
        body,
        sentAt: Date.now(),
      });
    },
  };
}
