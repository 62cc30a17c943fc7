import * as z from 'zod';

import { optionalInstantSchema, optionalStringSchema } from '../records/base';
import type { FollowUp } from './schema';
import { stageSchema } from './stages';

const MAX_NOTE_LINE_LENGTH = 120;

/** The customer fields that are derived from its follow-ups. Only the server writes them. */
export const followUpSummarySchema = z.object({
  lastFollowUpId: optionalStringSchema,
  lastFollowUpAt: optionalInstantSchema,
  lastNoteLine: optionalStringSchema,
  nextActionAt: optionalInstantSchema,
  nextActionBy: optionalStringSchema,
  lastReachedAt: optionalInstantSchema,
  stage: stageSchema,
  stageChosenAt: optionalInstantSchema,
});

export type FollowUpSummary = z.infer<typeof followUpSummarySchema>;

export function getFirstLine(note: string): string {
  const [firstLine = ''] = note.trim().split(/\r?\n/, 1);
  if (firstLine.length <= MAX_NOTE_LINE_LENGTH) return firstLine;
  return Array.from(firstLine).slice(0, MAX_NOTE_LINE_LENGTH).join('');
}

/** Ties go to the higher id, which is the order of a descending Firestore query. */
function findLatest(
  followUps: readonly FollowUp[],
  field: 'occurredAt' | 'stageChosenAt',
): FollowUp | undefined {
  let latest: { followUp: FollowUp; instant: number } | undefined;
  for (const followUp of followUps) {
    const instant = followUp[field];
    if (instant === null) continue;
    const isLater =
      !latest ||
      instant > latest.instant ||
      (instant === latest.instant && followUp.id > latest.followUp.id);
    if (isLater) latest = { followUp, instant };
  }
  return latest?.followUp;
}

export function summarizeFollowUps(followUps: readonly FollowUp[]): FollowUpSummary {
  const latest = findLatest(followUps, 'occurredAt');
  const reachedFollowUps = followUps.filter(({ outcome }) => outcome === 'reached');
  const latestChoice = findLatest(followUps, 'stageChosenAt');
  return {
    lastFollowUpId: latest?.id ?? null,
    lastFollowUpAt: latest?.occurredAt ?? null,
    lastNoteLine: getFirstLine(latest?.note ?? '') || null,
    nextActionAt: latest?.nextActionAt ?? null,
    nextActionBy: latest?.nextActionBy ?? null,
    lastReachedAt: findLatest(reachedFollowUps, 'occurredAt')?.occurredAt ?? null,
    stage: latestChoice?.stage ?? 'new',
    stageChosenAt: latestChoice?.stageChosenAt ?? null,
  };
}

export const EMPTY_FOLLOW_UP_SUMMARY = summarizeFollowUps([]);

const SUMMARY_FIELDS = followUpSummarySchema.keyof().options;

export function isSameSummary(first: FollowUpSummary, second: FollowUpSummary): boolean {
  return SUMMARY_FIELDS.every((field) => first[field] === second[field]);
}
