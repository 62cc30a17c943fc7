import { pickAccessFields, type AccessFields } from '../records/base';
import type { CollectionName } from '../records/collections';
import { getRevocationId } from '../records/revocation';
import { setRecord, type RecordWrite } from '../records/writes';
import { isActiveStaff } from '../staff/policy';
import type { EditContext } from './definition';
import { assertAllowed } from './rejection';

/** `staffIds` without duplicates and without `ownerId`. */
export function excludeOwner(staffIds: readonly string[], ownerId: string): string[] {
  return [...new Set(staffIds)].filter((staffId) => staffId !== ownerId);
}

export function assertActiveStaff(context: EditContext, staffIds: readonly string[]): void {
  const members = staffIds.map((staffId) => context.getRecord('staff', staffId));
  assertAllowed(members.every(isActiveStaff), 'inactiveStaff');
}

/**
 * Plans a change of `record.viewerIds`. Returns the access fields to write on the record, and the
 * revocation write that makes removed viewers drop it.
 */
export function planViewerChange(
  context: EditContext,
  collection: CollectionName,
  record: AccessFields & { id: string },
  viewerIds: string[],
): { access: AccessFields; revocationWrites: RecordWrite[] } {
  if (viewerIds.join() === record.viewerIds.join()) {
    return { access: pickAccessFields(record), revocationWrites: [] };
  }

  const access = { viewerIds, accessVersion: record.accessVersion + 1 };
  const revocationId = getRevocationId(collection, record.id);
  const revocation = context.getRecord('revocations', revocationId);
  const formerViewerIds = [...(revocation?.viewerIds ?? []), ...record.viewerIds].filter(
    (staffId) => !viewerIds.includes(staffId),
  );
  if (!revocation && formerViewerIds.length === 0) return { access, revocationWrites: [] };

  const fields = { viewerIds: formerViewerIds, accessVersion: access.accessVersion };
  return {
    access,
    revocationWrites: [setRecord('revocations', revocationId, fields, revocation?.revision)],
  };
}
