import { NOTICE_RETENTION_DAYS } from '@sampan/domain/notices/schema';
import { DAY_MS } from '@sampan/domain/time/durations';

import { deleteDocuments } from '../../common/database';
import type { BackendContext } from '../../common/module';

/** Devices drop these by age, so no tombstone is needed. */
export function removeExpiredNotices({ database, getCurrentTime }: BackendContext): Promise<void> {
  const oldestKept = getCurrentTime() - NOTICE_RETENTION_DAYS * DAY_MS;
  return deleteDocuments(database, {
    collection: 'notices',
    filters: [['createdAt', '<', oldestKept]],
  });
}
