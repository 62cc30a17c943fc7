import { isServiceTransferred } from '@sampan/domain/hand-over/handOver';
import { isLiveRecord } from '@sampan/domain/records/collections';
import { updateRecord } from '@sampan/domain/records/writes';

import { defineEditEffect } from '../../common/module';
import { queryLiveRecords, writeRecords } from '../../common/records';

/** Today lists a service for its owner alone, so that person must still work on the customer. */
export const transferOpenServices = defineEditEffect(
  'customers',
  async ({ before, after }, { transaction }) => {
    if (!isLiveRecord(before) || after.deleted) return;
    const departedIds = before.viewerIds.filter((staffId) =>
      staffId === before.ownerId ? staffId !== after.ownerId : !after.viewerIds.includes(staffId),
    );
    if (departedIds.length === 0) return;

    const services = await queryLiveRecords(transaction, 'serviceRecords', {
      filters: [['customerId', '==', after.id]],
    });
    const writes = services
      .filter((service) => departedIds.some((staffId) => isServiceTransferred(service, staffId)))
      .map(({ id }) => updateRecord('serviceRecords', id, { ownerId: after.ownerId }));
    writeRecords(transaction, writes);
  },
);
