import type { Category, LibraryDocument, Video, VideoFields } from '@sampan/domain/library/schema';
import { DAY_MS } from '@sampan/domain/time/durations';

import { getAccount } from '../testAccounts';

const CREATED_AT = Date.now() - DAY_MS;
const SYNC_FIELDS = { deleted: false, revision: 1, syncAt: CREATED_AT } as const;
const AUDIT_FIELDS = {
  createdAt: CREATED_AT,
  updatedAt: CREATED_AT,
  updatedBy: getAccount('manager').id,
};

export function buildCategory(fields: Pick<Category, 'id' | 'kind' | 'name' | 'order'>): Category {
  return { ...SYNC_FIELDS, ...fields };
}

export function buildVideo(fields: VideoFields & { id: string; durationSec?: number }): Video {
  return { ...SYNC_FIELDS, ...AUDIT_FIELDS, durationSec: null, ...fields };
}

export function buildDocument(
  fields: Omit<LibraryDocument, keyof typeof SYNC_FIELDS | keyof typeof AUDIT_FIELDS>,
): LibraryDocument {
  return { ...SYNC_FIELDS, ...AUDIT_FIELDS, ...fields };
}
