import * as z from 'zod';

import { accessShape, instantSchema, optionalInstantSchema, syncedShape } from '../records/base';
import type { ScheduleEntry } from '../schedule/schema';

export const NOTICE_RETENTION_DAYS = 30;

const entryNoticeKindSchema = z.enum([
  'reminder',
  'entryCreated',
  'entryChanged',
  'entryCancelled',
]);

/** A notice stores a kind and parameters, so that each recipient reads it in their language. */
export const noticeContentSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: entryNoticeKindSchema,
    entryId: z.string(),
    title: z.string(),
    start: instantSchema,
    allDay: z.boolean(),
  }),
  z.object({
    kind: z.enum(['customerAssigned', 'customerShared']),
    customerId: z.string(),
    customerName: z.string(),
  }),
  z.object({
    kind: z.enum(['customersImported', 'customersHandedOver', 'dailyDigest']),
    customerCount: z.number(),
  }),
]);

export const noticeSchema = z.object({
  ...syncedShape,
  /** The recipient alone. */
  viewerIds: accessShape.viewerIds,
  content: noticeContentSchema,
  createdAt: instantSchema,
  readAt: optionalInstantSchema,
});

export type NoticeContent = z.infer<typeof noticeContentSchema>;
export type Notice = z.infer<typeof noticeSchema>;

export type EntryNoticeKind = z.infer<typeof entryNoticeKindSchema>;

export function buildEntryNotice(kind: EntryNoticeKind, entry: ScheduleEntry): NoticeContent {
  return { kind, entryId: entry.id, title: entry.title, start: entry.start, allDay: entry.allDay };
}
