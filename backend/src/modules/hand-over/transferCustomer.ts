import type { Customer } from '@sampan/domain/customers/schema';
import type { EditContext } from '@sampan/domain/edits/definition';
import { planEdit } from '@sampan/domain/edits/edit';
import { isEntryTransferred } from '@sampan/domain/hand-over/handOver';
import { updateRecord } from '@sampan/domain/records/writes';
import { planAttendance } from '@sampan/domain/schedule/edits';
import type { ScheduleEntry } from '@sampan/domain/schedule/schema';

import type { EditScope } from '../../common/module';
import { queryLiveRecords } from '../../common/records';
import { transferOpenServices } from '../customers/transferOpenServices';
import { applyEdit } from '../edits/applyEdit';
import { queryLatestFollowUp } from '../follow-ups/updateSummary';

function planEntryTransfer(
  context: EditContext,
  entry: ScheduleEntry,
  previousOwnerId: string,
  recipientId: string,
) {
  const replaceOwner = (staffId: string) => (staffId === previousOwnerId ? recipientId : staffId);
  const { fields, revocationWrites } = planAttendance(
    context,
    entry,
    replaceOwner(entry.ownerId),
    entry.participantIds.map(replaceOwner),
  );
  return [updateRecord('scheduleEntries', entry.id, fields), ...revocationWrites];
}

/** Gives `customer` to `recipientId`, with the old owner's open services, future entries and next action. */
export async function transferCustomer(
  scope: EditScope,
  customer: Customer,
  recipientId: string,
): Promise<void> {
  const { id, ownerId: previousOwnerId } = customer;
  const [entries, latestFollowUps] = await Promise.all([
    queryLiveRecords(scope.transaction, 'scheduleEntries', {
      filters: [
        ['customerId', '==', id],
        ['start', '>', scope.now],
      ],
    }),
    queryLatestFollowUp(scope.transaction, id, 'occurredAt'),
  ]);

  await applyEdit(
    scope,
    (context) => ({
      writes: [
        ...planEdit(
          { kind: 'customer.update', recordId: id, changes: { ownerId: recipientId } },
          context,
        ).writes,
        ...entries
          .filter((entry) => isEntryTransferred(entry, previousOwnerId, scope.now))
          .flatMap((entry) => planEntryTransfer(context, entry, previousOwnerId, recipientId)),
        ...latestFollowUps
          .filter(({ nextActionBy }) => nextActionBy === previousOwnerId)
          .map((followUp) => updateRecord('followUps', followUp.id, { nextActionBy: recipientId })),
      ],
    }),
    [transferOpenServices],
  );
}
