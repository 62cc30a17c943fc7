import { createReceiptWrite, type Edit, type EditResult } from '@sampan/domain/edits/edit';
import { toDocumentWrite } from '@sampan/domain/records/writes';

import { RemoteUnavailableError } from './errors';
import { tryPlanEdit } from './overlay';
import type { RemoteStore } from './ports';
import type { RemoteReader } from './RemoteReader';
import type { Replica } from './Replica';
import { REQUEST_TIMEOUT_MS, withTimeout } from './timing';

/** Sends `edit` and reads its result into the replica, so that the preview can go without flicker. */
export async function sendEdit(
  { remote, replica, reader }: { remote: RemoteStore; replica: Replica; reader: RemoteReader },
  edit: Edit,
  now: number,
  signal: AbortSignal,
): Promise<EditResult> {
  const { actor, getRecord } = replica;
  const plan = tryPlanEdit(edit.payload, { actor, now, getRecord });

  let result: EditResult | undefined;
  if (plan?.isDirect) {
    const writes = [...plan.writes.map(toDocumentWrite), createReceiptWrite(edit)];
    const outcome = await withTimeout(remote.commitWrites(writes), REQUEST_TIMEOUT_MS);
    if (outcome === 'committed') result = { status: 'applied' };
  }
  // By now the edit may have been dismissed, or another person may have signed in.
  if (signal.aborted) throw new RemoteUnavailableError('The connection was closed');
  // "Denied" can also mean already applied or a stale viewer list, so the callable decides.
  result ??= await withTimeout(remote.submitEdit(edit), REQUEST_TIMEOUT_MS);

  if (plan && (result.status === 'applied' || result.status === 'duplicate')) {
    await Promise.all(plan.writes.map((write) => reader.fetchRecord(write)));
  }
  return result;
}
