import { COLLECTIONS, type CollectionName } from '@sampan/domain/records/collections';
import type { QueryFilter } from '@sampan/domain/records/query';
import { MINUTE_MS } from '@sampan/domain/time/durations';

import type { RemoteSnapshot, RemoteStore } from './ports';
import type { PageCursor, RemoteReader } from './RemoteReader';
import type { Replica } from './Replica';
import { getAgeLimit } from './replicaWindow';

/** A write can commit after one with a later `syncAt`, so listeners start before the cursor. */
export const CURSOR_OVERLAP_MS = 5 * MINUTE_MS;
/** Small, so that the first rows appear quickly. */
const FIRST_PAGE_SIZE = 100;
const PAGE_SIZE = 1000;

interface DownloaderDependencies {
  remote: RemoteStore;
  replica: Replica;
  reader: RemoteReader;
  onPageLoaded: () => void;
  onSnapshotApplied: () => void;
  onListenerInterrupted: () => void;
}

/** Keeps a replica current: a paged initial load, then one delta listener per collection. */
export class Downloader {
  private readonly liveCollections = new Set<CollectionName>();
  /** Lets an initial load resume after a reconnect. */
  private readonly loadProgress = new Map<
    CollectionName,
    { cursor: PageCursor; loadedCount: number }
  >();

  constructor(private readonly dependencies: DownloaderDependencies) {}

  get isCurrent(): boolean {
    return this.liveCollections.size === this.dependencies.replica.syncedCollections.length;
  }

  /** Resolves when `signal` aborts, and rejects when a page or a listener fails. */
  async run(serverTime: number, signal: AbortSignal): Promise<void> {
    const { replica } = this.dependencies;
    const listenerClosers: (() => void)[] = [];
    signal.addEventListener('abort', () => {
      for (const closeListener of listenerClosers) closeListener();
      this.liveCollections.clear();
    });

    await Promise.all(
      replica.syncedCollections.map(async (collection) => {
        const state = replica.collections[collection];
        state.cursor ??= serverTime;
        while (!state.coverage.isLoaded && !signal.aborted) {
          await this.loadNextPage(collection, serverTime, signal);
        }
        if (signal.aborted) return;
        await new Promise<void>((resolve, reject) => {
          listenerClosers.push(this.listen(collection, serverTime, reject), resolve);
        });
      }),
    );
  }

  private async loadNextPage(collection: CollectionName, serverTime: number, signal: AbortSignal) {
    const { replica, reader, onPageLoaded } = this.dependencies;
    const { window } = COLLECTIONS[collection];
    const maxCount = window && 'recordCount' in window ? window.recordCount + 1 : Infinity;
    const ageLimit = getAgeLimit(collection, serverTime);
    const filters: QueryFilter[] =
      window && ageLimit !== null ? [[window.field, '>', ageLimit]] : [];

    const progress = this.loadProgress.get(collection);
    const previousCount = progress?.loadedCount ?? 0;
    const pageSize = Math.min(progress ? PAGE_SIZE : FIRST_PAGE_SIZE, maxCount - previousCount);
    const request = { collection, filters, pageSize, cursor: progress?.cursor };
    const cursor = await reader.fetchPage(request);
    if (signal.aborted) return;

    const loadedCount = previousCount + pageSize;
    if (cursor && loadedCount < maxCount) {
      this.loadProgress.set(collection, { cursor, loadedCount });
    } else {
      const completeAfter = cursor?.completeAfter ?? ageLimit;
      replica.collections[collection].coverage = { isLoaded: true, completeAfter };
      // A reload can widen the window, which makes records that were only in memory storable.
      replica.markAllDirty(collection);
    }
    onPageLoaded();
  }

  private listen(collection: CollectionName, serverTime: number, onError: (error: Error) => void) {
    const { remote, replica, reader } = this.dependencies;
    const cursor = replica.collections[collection].cursor ?? serverTime;
    const query = reader.buildQuery(collection, [['syncAt', '>', cursor - CURSOR_OVERLAP_MS]]);
    return remote.listen(query, {
      onSnapshot: (snapshot) => this.applySnapshot(collection, snapshot, serverTime),
      onError,
    });
  }

  private applySnapshot(collection: CollectionName, snapshot: RemoteSnapshot, serverTime: number) {
    const { replica, reader, onSnapshotApplied, onListenerInterrupted } = this.dependencies;
    if (snapshot.isFromCache) {
      const wasLive = this.liveCollections.delete(collection);
      if (wasLive) onListenerInterrupted();
      return;
    }

    // The changes of an ignored from-cache snapshot are not reported again.
    const documents = this.liveCollections.has(collection)
      ? snapshot.getChangedDocuments()
      : snapshot.getAllDocuments();
    reader.mergeDocuments(collection, documents);

    const state = replica.collections[collection];
    state.cursor = documents.reduce(
      (latest, { syncAt }) => Math.max(latest, Number(syncAt)),
      Math.max(state.cursor ?? 0, serverTime),
    );
    this.liveCollections.add(collection);
    onSnapshotApplied();
  }
}
