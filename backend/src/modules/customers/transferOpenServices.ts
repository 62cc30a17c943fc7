import { isServiceTransferred } from '@sampan/domain/hand-over/handOver';
import { isLiveRecord } from '@sampan/domain/records/collections';
import { updateRecord } from '@sampan/domain/records/writes';

import { defineEditEffect } from '../../common/module';
import { queryLiveRecords, writeRecords } from '../../common/records';

export const transferOpenServices = defineEditEffect(
  'customers',
  async ({ before, after }, { transaction }) => {
    if (!isLiveRecord(before) || after.deleted || before.ownerId === after.ownerId) return;

    const services = await queryLiveRecords(transaction, 'serviceRecords', {
      filters: [['customerId', '==', after.id]],
    });
    const writes = services
      .filter((service) => isServiceTransferred(service, before.ownerId))
      .map(({ id }) => updateRecord('serviceRecords', id, { ownerId: after.ownerId }));
    writeRecords(transaction, writes);
  },
);
