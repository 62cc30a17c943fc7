import { COLLECTIONS, type CollectionName } from '@sampan/domain/records/collections';
import type { QueryFilter } from '@sampan/domain/records/query';
import { useEffect, useState } from 'react';

import { reportError } from '../services/reportError';
import { RemoteUnavailableError } from '../services/sync/errors';
import type { PageCursor } from '../services/sync/RemoteReader';
import { useCoverage } from './records';
import { useSession, useSyncState } from './session/hooks';

const PAGE_SIZE = 100;

export interface OlderRecords {
  /** The tables hold every match whose window field exceeds this. Show no others. */
  completeAfter: number;
  status: 'complete' | 'hasMore' | 'loading' | 'offline' | 'failed';
  loadMore: () => void;
}

interface PagingState {
  queryKey: string;
  cursor?: PageCursor;
  phase: 'idle' | 'requested' | 'failed' | 'complete';
}

/**
 * Pages the records beyond the replica's window that match `filters` into the tables.
 * `lowerBound` is the lowest value of the window field that the caller shows.
 */
export function useOlderRecords(
  collection: CollectionName,
  filters: QueryFilter[],
  lowerBound: number | null = null,
): OlderRecords {
  const { engine } = useSession();
  const connectionStatus = useSyncState((state) => state.connectionStatus);
  const { isLoaded, completeAfter } = useCoverage(collection);

  const field = COLLECTIONS[collection].window?.field ?? '';
  const rangeFilters: QueryFilter[] = [[field, '<=', completeAfter]];
  if (lowerBound !== null) rangeFilters.push([field, '>=', lowerBound]);
  // Serialized, so that callers need not memoize `filters`.
  const queryKey = JSON.stringify([...filters, ...rangeFilters]);

  const [storedState, setState] = useState<PagingState>({ queryKey, phase: 'idle' });
  const { cursor, phase }: Omit<PagingState, 'queryKey'> =
    storedState.queryKey === queryKey ? storedState : { phase: 'idle' };

  useEffect(() => {
    if (phase !== 'requested' || connectionStatus !== 'online') return;
    let isCurrent = true;
    const pageFilters = JSON.parse(queryKey) as QueryFilter[];
    engine.fetchPage({ collection, filters: pageFilters, pageSize: PAGE_SIZE, cursor }).then(
      (next) =>
        isCurrent && setState({ queryKey, cursor: next, phase: next ? 'idle' : 'complete' }),
      (error: unknown) => {
        if (!(error instanceof RemoteUnavailableError)) reportError(`page ${collection}`, error);
        if (isCurrent) setState({ queryKey, cursor, phase: 'failed' });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [engine, collection, queryKey, cursor, phase, connectionStatus]);

  const isInsideWindow = completeAfter === null || (lowerBound ?? -Infinity) > completeAfter;
  let status: OlderRecords['status'] = 'hasMore';
  if (isLoaded && (isInsideWindow || phase === 'complete')) status = 'complete';
  else if (connectionStatus === 'offline') status = 'offline';
  else if (!isLoaded || phase === 'requested') status = 'loading';
  else if (phase === 'failed') status = 'failed';

  return {
    status,
    completeAfter:
      status === 'complete' ? -Infinity : (cursor?.completeAfter ?? completeAfter ?? -Infinity),
    loadMore() {
      if (status !== 'hasMore' && status !== 'failed') return;
      setState({ queryKey, cursor, phase: 'requested' });
    },
  };
}

/** Requests further pages for as long as `needsMore` is true. */
export function useAutomaticPaging({ status, loadMore }: OlderRecords, needsMore: boolean): void {
  useEffect(() => {
    if (needsMore && status === 'hasMore') loadMore();
  }, [needsMore, status, loadMore]);
}
