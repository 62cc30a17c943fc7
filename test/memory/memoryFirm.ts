import { createRecordModules } from '@sampan/backend/src/recordModules';
import { expect } from 'vitest';

import { withIndexCheck } from '../../dev/backend/compositeIndexes';
import { buildStaff } from '../../dev/sample/recordBuilders';
import { ACCOUNTS, getAccount } from '../../dev/testAccounts';
import { parseHongKongTime } from '../support/editPayloads';
import { createMemoryBackend } from '../support/memoryBackend';

export const [manager, amy, ben, carmen] = ['manager', 'amy', 'ben', 'carmen'].map(getAccount);

/** An in-memory backend with the test staff, and a clock that starts on a Monday morning. */
export function createMemoryFirm({ pushGateway } = {}) {
  let now = parseHongKongTime('2027-01-11 08:00');
  const backend = createMemoryBackend({
    getCurrentTime: () => now,
    createModules: (context) =>
      createRecordModules({ ...context, database: withIndexCheck(context.database), pushGateway }),
  });
  backend.database.insertRecords({ staff: ACCOUNTS.map(buildStaff) });

  return {
    ...backend,
    getTime: () => now,
    setTime(hongKongTime) {
      now = parseHongKongTime(hongKongTime);
    },

    /** Applies each edit and runs the triggers that it starts. */
    async applyEdits(actor, ...payloads) {
      for (const payload of payloads) {
        expect(await backend.submitEdit(actor, payload)).toEqual({ status: 'applied' });
        await backend.deliverTriggers();
      }
    },

    async callAndSettle(actor, name, request) {
      const response = await backend.callFunction(actor, name, request);
      await backend.deliverTriggers();
      return response;
    },

    async listNotices(recipient) {
      const notices = await backend.listLiveRecords('notices');
      return notices
        .filter(({ viewerIds }) => viewerIds.includes(recipient.id))
        .map(({ content }) => content);
    },
  };
}
