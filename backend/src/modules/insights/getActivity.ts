import { RequestRejectedError } from '@sampan/domain/api/callable';
import type { FollowUp } from '@sampan/domain/follow-ups/schema';
import type { Activity, ActivityRequest } from '@sampan/domain/insights/api';
import { getPeriod, splitIntoWeeks, type Period } from '@sampan/domain/insights/periods';
import { getDateRangeFilters, getEqualityFilters } from '@sampan/domain/records/query';
import { getVisibilityFilters } from '@sampan/domain/records/visibility';
import { isManager, type Actor } from '@sampan/domain/staff/policy';

import type { DocumentReader } from '../../common/database';
import type { BackendContext } from '../../common/module';
import { queryLiveRecords } from '../../common/records';
import { queryLatestFollowUp } from '../follow-ups/updateSummary';

/** True when the stage chosen just before `closing` was the same, as when two people report one win. */
async function repeatsPreviousChoice(reader: DocumentReader, closing: FollowUp): Promise<boolean> {
  const [previousChoice] = await queryLatestFollowUp(reader, closing.customerId, 'stageChosenAt', [
    'stageChosenAt',
    '<',
    closing.stageChosenAt,
  ]);
  return previousChoice?.stage === closing.stage;
}

/** `closings` are newest first. Only a customer with several of them costs a further read. */
async function omitRepeatedClosings(reader: DocumentReader, closings: readonly FollowUp[]) {
  const oldestByCustomerId = new Map(closings.map((closing) => [closing.customerId, closing]));
  const repeatFlags = await Promise.all(
    closings.map(
      async (closing) =>
        closing !== oldestByCustomerId.get(closing.customerId) &&
        repeatsPreviousChoice(reader, closing),
    ),
  );
  return closings.filter((_, index) => !repeatFlags[index]);
}

/** Counts only what `actor` can open, so that each figure equals the list behind it. */
export async function getActivity(
  { database, getCurrentTime }: BackendContext,
  { unit, date, staffId }: ActivityRequest,
  actor: Actor,
): Promise<Activity> {
  if (!isManager(actor) && staffId !== actor.id) throw new RequestRejectedError('notAllowed');

  const period = getPeriod(unit, date);
  const getAuthorFilters = (authorId: string | null) => [
    ...getVisibilityFilters('followUps', actor),
    ...getEqualityFilters({ staffId: authorId }),
  ];
  const countFollowUps = (authorId: string | null, range: Period) =>
    database.countDocuments({
      collection: 'followUps',
      filters: [...getAuthorFilters(authorId), ...getDateRangeFilters('occurredAt', range)],
      // The order of the follow-up list, whose indexes then serve the counts too.
      orderBy: [['occurredAt', 'desc']],
    });
  const staffIds = staffId
    ? [staffId]
    : (await queryLiveRecords(database, 'staff')).map(({ id }) => id);

  const [weeks, staffCounts, closingFollowUps] = await Promise.all([
    Promise.all(
      splitIntoWeeks(period).map(async (week) => ({
        ...week,
        followUpCount: await countFollowUps(staffId, week),
      })),
    ),
    Promise.all(staffIds.map(async (id) => [id, await countFollowUps(id, period)] as const)),
    // A courtesy call has no `stageChosenAt`, so it is not a second win.
    queryLiveRecords(database, 'followUps', {
      filters: [
        ...getAuthorFilters(staffId),
        ['stage', 'in', ['won', 'lost']],
        ...getDateRangeFilters('stageChosenAt', period),
      ],
      orderBy: [['stageChosenAt', 'desc']],
    }),
  ]);

  const distinctClosings = await omitRepeatedClosings(database, closingFollowUps);

  return {
    countedAt: getCurrentTime(),
    weeks,
    followUpCountsByStaffId: Object.fromEntries(staffCounts),
    closings: distinctClosings.map(({ customerId, stage }) => ({
      customerId,
      isWon: stage === 'won',
    })),
  };
}
