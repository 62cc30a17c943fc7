import { deleteRecord } from '@sampan/domain/records/writes';

import { BATCH_SIZE, runInBatches, type Database } from '../../common/database';
import { queryLiveRecords, writeRecords, type RecordQuery } from '../../common/records';

function getSubjectQuery(subjectId: string): RecordQuery {
  return { filters: [['subjectIds', 'array-contains', subjectId]], limit: BATCH_SIZE };
}

export function removeNoticesAbout(database: Database, subjectId: string): Promise<void> {
  return runInBatches(database, async (transaction) => {
    const notices = await queryLiveRecords(transaction, 'notices', getSubjectQuery(subjectId));
    writeRecords(
      transaction,
      notices.map((notice) => deleteRecord('notices', notice, { viewerIds: notice.viewerIds })),
    );
    return notices.length;
  });
}

/** After a merge, so that erasing the survivor also finds the notices about `subjectId`. */
export function replaceNoticeSubject(
  database: Database,
  subjectId: string,
  survivorId: string,
): Promise<void> {
  return runInBatches(database, async (transaction) => {
    const notices = await transaction.queryDocuments({
      collection: 'notices',
      ...getSubjectQuery(subjectId),
    });
    for (const notice of notices) {
      const subjectIds = (notice.subjectIds as string[]).map((id) =>
        id === subjectId ? survivorId : id,
      );
      transaction.writeDocument({
        operation: 'update',
        path: `notices/${String(notice.id)}`,
        data: { subjectIds },
      });
    }
    return notices.length;
  });
}
