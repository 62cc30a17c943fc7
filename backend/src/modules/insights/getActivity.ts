import { RequestRejectedError } from '@sampan/domain/api/callable';
import type { Activity, ActivityRequest } from '@sampan/domain/insights/api';
import { getPeriod, splitIntoWeeks, type Period } from '@sampan/domain/insights/periods';
import {
  getDateRangeFilters,
  getEqualityFilters,
  getVisibilityFilters,
} from '@sampan/domain/records/query';
import { isManager, type Actor } from '@sampan/domain/staff/policy';

import type { BackendContext } from '../../common/module';
import { queryLiveRecords } from '../../common/records';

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

  return {
    countedAt: getCurrentTime(),
    weeks,
    followUpCountsByStaffId: Object.fromEntries(staffCounts),
    closings: closingFollowUps.map(({ customerId, stage }) => ({
      customerId,
      isWon: stage === 'won',
    })),
  };
}
