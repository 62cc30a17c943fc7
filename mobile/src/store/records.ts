import {
  COLLECTIONS,
  type CollectionName,
  type RecordOf,
} from '@sampan/domain/records/collections';
import type { Coverage, Table } from '@sampan/domain/records/tables';
import { useCallback } from 'react';

import { useSession, useSyncState } from './session/hooks';
import { useRemoteValue } from './useRemoteValue';

export function useTable<Name extends CollectionName>(collection: Name): Table<Name> {
  return useSyncState(({ tables }) => tables[collection]);
}

export function useRecord<Name extends CollectionName>(
  collection: Name,
  id: string | null | undefined,
): RecordOf<Name> | undefined {
  return useSyncState(({ tables }) => (id ? tables[collection].get(id) : undefined));
}

export function useCoverage(collection: CollectionName): Coverage {
  return useSyncState(({ coverage }) => coverage[collection]);
}

/** True while an edit of the record cannot be sent. Online, an edit is gone too soon to mark. */
export function useHasUnsentEdit(collection: CollectionName, id: string): boolean {
  return useSyncState(
    ({ connectionStatus, stuckEditId, overlay }) =>
      (connectionStatus === 'offline' || stuckEditId !== null) &&
      overlay.records[collection].has(id),
  );
}

type MissingRecordStatus = 'loading' | 'needsConnection' | 'notFound';

/** Why a record is absent from the tables. It is fetched if it may lie beyond the window. */
export function useMissingRecordStatus(
  collection: CollectionName,
  id: string,
): MissingRecordStatus {
  const { engine } = useSession();
  const { isLoaded, completeAfter } = useCoverage(collection);
  const isParentLoaded = useCoverage(
    COLLECTIONS[collection].parent?.collection ?? collection,
  ).isLoaded;
  const fetchRecord = useCallback(
    () => engine.fetchRecord({ collection, id: encodeURIComponent(id) }),
    [engine, collection, id],
  );
  const { status } = useRemoteValue(fetchRecord);

  if (status === 'loaded') return isParentLoaded ? 'notFound' : 'loading';
  if (status === 'loading') return 'loading';
  return isLoaded && completeAfter === null ? 'notFound' : 'needsConnection';
}
