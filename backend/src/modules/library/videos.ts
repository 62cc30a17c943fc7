import type { LibraryEdit } from '@sampan/domain/library/api';
import { isLiveRecord } from '@sampan/domain/records/collections';
import { updateRecord } from '@sampan/domain/records/writes';

import type { EditScope } from '../../common/module';
import { getRecord, writeRecords } from '../../common/records';
import { updateItem } from './items';

export function updateVideo(
  scope: EditScope,
  { recordId, changes }: LibraryEdit<'video.update'>,
): Promise<void> {
  return updateItem(
    scope,
    'video',
    recordId,
    changes.url ? { ...changes, durationSec: null } : changes,
  );
}

/** A derived write, so the audit fields stay. A duration measured for an older link is ignored. */
export async function setVideoDuration(
  { transaction }: EditScope,
  { recordId, url, durationSec }: LibraryEdit<'video.setDuration'>,
): Promise<void> {
  const video = await getRecord(transaction, 'videos', recordId);
  if (isLiveRecord(video) && video.url === url) {
    writeRecords(transaction, [updateRecord('videos', recordId, { durationSec })]);
  }
}
