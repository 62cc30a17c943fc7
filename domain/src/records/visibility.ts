import { isManager, type Actor } from '../staff/policy';
import { COLLECTIONS, readField, type CollectionName } from './collections';
import type { QueryFilter } from './query';

function isLimitedToViewers(collection: CollectionName, actor: Actor): boolean {
  const { audience } = COLLECTIONS[collection];
  return audience === 'viewers' || (audience === 'viewersAndManagers' && !isManager(actor));
}

/** The filters without which the security rules deny a query by `actor`. */
export function getVisibilityFilters(collection: CollectionName, actor: Actor): QueryFilter[] {
  return isLimitedToViewers(collection, actor) ? [['viewerIds', 'array-contains', actor.id]] : [];
}

export function canView(actor: Actor, collection: CollectionName, record: object): boolean {
  if (!isLimitedToViewers(collection, actor)) return true;
  const viewerIds = readField(record, 'viewerIds');
  return Array.isArray(viewerIds) && viewerIds.includes(actor.id);
}
