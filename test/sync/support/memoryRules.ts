import { canView } from '@sampan/domain/records/visibility';
import { isDeepStrictEqual } from 'node:util';

import { isClosingFollowUp } from '@sampan/domain/follow-ups/policy';
import { isFinalStage } from '@sampan/domain/follow-ups/stages';
import { COLLECTIONS } from '@sampan/domain/records/collections';
import { CLOCK_SKEW_TOLERANCE_MS } from '@sampan/domain/time/clockSkew';

function getOwnerId(collection, document) {
  if (collection === 'notices') return document.deleted ? undefined : document.viewerIds[0];
  return collection === 'staff' ? document.id : (document.ownerId ?? document.staffId);
}

async function findEditableCustomer(reader, actor, customerId) {
  const customer = await reader.getDocument(`customers/${customerId}`);
  return customer?.deleted === false && canView(actor, 'customers', customer)
    ? customer
    : undefined;
}

async function canWriteChild(reader, actor, before, after) {
  if (before && before.customerId !== after.customerId) return false;
  const customer = await findEditableCustomer(reader, actor, after.customerId);
  return customer?.accessVersion === after.accessVersion;
}

async function canWriteEntry(reader, actor, before, after) {
  const current = before ?? after;
  if (current.viewerIds.length > 1 || current.accessVersion !== after.accessVersion) return false;
  if (after.deleted || after.customerId === (before?.customerId ?? null)) return true;
  return (await findEditableCustomer(reader, actor, after.customerId)) !== undefined;
}

function isAllowedFollowUpChange(before, after) {
  if (after.deleted) return !isClosingFollowUp(before);
  if (after.stage === before.stage) return isDeepStrictEqual(after.history, before.history);
  return (
    !isFinalStage(before.stage) && isDeepStrictEqual(after.history.slice(0, -1), before.history)
  );
}

/**
 * The conditions of firestore.rules that a write planned from a stale replica or a wrong clock can
 * break. The emulator tests run the same scenarios against the rules themselves.
 */
export async function isDirectWriteAllowed(reader, actor, { operation, path, data }) {
  const before = await reader.getDocument(path);
  if (path.includes('/receipts/')) return before === undefined;
  if (operation === 'update' && !before) return false;

  const [collection] = path.split('/');
  const after = operation === 'set' ? data : { ...before, ...data };
  if (getOwnerId(collection, before ?? after) !== actor.id) return false;
  if (operation === 'set' && after.revision !== (before?.revision ?? 0) + 1) return false;
  if (Math.abs((data.updatedAt ?? data.readAt) - Date.now()) > CLOCK_SKEW_TOLERANCE_MS)
    return false;
  if (collection === 'followUps' && before && !isAllowedFollowUpChange(before, after)) return false;
  if (collection === 'scheduleEntries') return canWriteEntry(reader, actor, before, after);
  return !COLLECTIONS[collection].parent || canWriteChild(reader, actor, before, after);
}
