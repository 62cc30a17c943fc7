import type { Customer } from '../customers/schema';
import type { FollowUp } from './schema';
import { isSameSummary, summarizeFollowUps, type FollowUpSummary } from './summary';

/**
 * The summary fields that a device's `followUps` determine. The device holds every follow-up with
 * `occurredAt > completeAfter` (all of them when null), and possibly some older ones.
 */
function getDeterminedFields(
  stored: FollowUpSummary,
  followUps: readonly FollowUp[],
  completeAfter: number | null,
): Partial<FollowUpSummary> {
  const local = summarizeFollowUps(followUps);
  if (completeAfter === null) return local;

  const isLatest = (field: 'lastFollowUpAt' | 'lastReachedAt') => {
    const instant = local[field];
    return instant !== null && (instant > completeAfter || instant >= (stored[field] ?? 0));
  };
  // Ties go to the higher id, and beyond the window the device may not hold that record.
  const losesTie =
    local.lastFollowUpAt === stored.lastFollowUpAt &&
    (local.lastFollowUpAt ?? 0) <= completeAfter &&
    (local.lastFollowUpId ?? '') < (stored.lastFollowUpId ?? '');
  const { lastReachedAt, stage, stageChosenAt, ...latestFollowUpFields } = local;
  const isLatestChoice = stageChosenAt !== null && stageChosenAt >= (stored.stageChosenAt ?? 0);
  return {
    ...(isLatest('lastFollowUpAt') && !losesTie && latestFollowUpFields),
    ...(isLatest('lastReachedAt') && { lastReachedAt }),
    ...(isLatestChoice && { stage, stageChosenAt }),
  };
}

/** The customers whose summary the server's trigger has yet to update, with that update applied. */
export function previewSummaries(
  customers: ReadonlyMap<string, Customer>,
  followUps: Iterable<FollowUp>,
  completeAfter: number | null,
): Customer[] {
  const followUpsByCustomerId = new Map<string, FollowUp[]>();
  for (const followUp of followUps) {
    const group = followUpsByCustomerId.get(followUp.customerId);
    if (group) group.push(followUp);
    else followUpsByCustomerId.set(followUp.customerId, [followUp]);
  }

  // In a partial window, holding none of a customer's follow-ups determines nothing.
  const customerIds = (completeAfter === null ? customers : followUpsByCustomerId).keys();
  const updatedCustomers: Customer[] = [];
  for (const customerId of customerIds) {
    const customer = customers.get(customerId);
    if (!customer) continue;
    const group = followUpsByCustomerId.get(customerId) ?? [];
    const updated = { ...customer, ...getDeterminedFields(customer, group, completeAfter) };
    if (!isSameSummary(customer, updated)) updatedCustomers.push(updated);
  }
  return updatedCustomers;
}
