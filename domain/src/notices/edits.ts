import * as z from 'zod';

import { defineEdit, requireRecord } from '../edits/definition';
import { assertAllowed } from '../edits/rejection';
import { isLiveRecord } from '../records/collections';
import { canView } from '../records/visibility';
import { updateRecord } from '../records/writes';
import { NOTICE_GROUPS } from './groups';

export const MAX_NOTICES_PER_EDIT = 100;

/** Longer than other ids, because it contains those of its subject and its recipient. */
const noticeIdSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,400}$/);

const markNoticesRead = defineEdit(
  z.strictObject({
    kind: z.literal('notice.markRead'),
    noticeIds: z.array(noticeIdSchema).max(MAX_NOTICES_PER_EDIT),
  }),
  ({ noticeIds }, { actor, now, getRecord }) => {
    // A notice that has expired in the meantime needs no mark.
    const notices = [...new Set(noticeIds)]
      .map((id) => getRecord('notices', id))
      .filter(isLiveRecord);
    assertAllowed(
      notices.every((notice) => canView(actor, 'notices', notice)),
      'notAllowed',
    );
    return {
      writes: notices.map(({ id }) => updateRecord('notices', id, { readAt: now })),
      isDirect: notices.length === noticeIds.length,
    };
  },
);

const muteNoticeGroups = defineEdit(
  z.strictObject({
    kind: z.literal('notice.mute'),
    groups: z.array(z.enum(NOTICE_GROUPS)).max(NOTICE_GROUPS.length),
  }),
  ({ groups }, context) => {
    const { id } = requireRecord(context, 'staff', context.actor.id);
    return { writes: [updateRecord('staff', id, { mutedNoticeGroups: groups })], isDirect: false };
  },
);

export const NOTICE_EDITS = [markNoticesRead, muteNoticeGroups];
