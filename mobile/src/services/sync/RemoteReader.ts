import {
  COLLECTIONS,
  parseStoredRecord,
  type CollectionName,
} from '@sampan/domain/records/collections';
import type { DocumentData } from '@sampan/domain/records/documentCodec';
import type { QueryFilter, QuerySpec, QueryValue } from '@sampan/domain/records/query';
import { canView, getVisibilityFilters } from '@sampan/domain/records/visibility';
import { getRecordPath, type RecordKey } from '@sampan/domain/records/writes';

import type { ErrorReporter, RemoteStore } from './ports';
import type { Replica } from './Replica';
import { getWindowValue } from './replicaWindow';
import { REQUEST_TIMEOUT_MS, withTimeout } from './timing';

/** Where a paged read stopped. */
export interface PageCursor {
  startAfter: QueryValue[];
  /** In a windowed collection, every match whose window field exceeds this has been read. */
  completeAfter: number | null;
}

export interface PageRequest {
  collection: CollectionName;
  filters: QueryFilter[];
  pageSize: number;
  cursor?: PageCursor;
}

/** Reads from the server into a replica, within what the replica's actor may see. */
export class RemoteReader {
  constructor(
    private readonly remote: RemoteStore,
    private readonly replica: Replica,
    private readonly reportError: ErrorReporter,
  ) {}

  buildQuery(collection: CollectionName, filters: QueryFilter[]): QuerySpec {
    const visibilityFilters = getVisibilityFilters(collection, this.replica.actor);
    return { collection, filters: [...visibilityFilters, ...filters] };
  }

  /** Reads one page, newest first if windowed. Resolves to undefined after the last page. */
  async fetchPage(request: PageRequest): Promise<PageCursor | undefined> {
    const { collection, filters, pageSize, cursor } = request;
    const { window } = COLLECTIONS[collection];
    const orderFields = window ? [window.field, 'id'] : ['id'];
    const query: QuerySpec = {
      ...this.buildQuery(collection, filters),
      orderBy: orderFields.map((field) => [field, window ? 'desc' : 'asc']),
      startAfter: cursor?.startAfter,
      limit: pageSize,
    };
    const documents = await withTimeout(this.remote.fetchDocuments(query), REQUEST_TIMEOUT_MS);
    this.mergeDocuments(collection, documents);

    const lastDocument = documents[pageSize - 1];
    if (!lastDocument) return undefined;
    return {
      startAfter: orderFields.map((field) => lastDocument[field] as QueryValue),
      completeAfter: getWindowValue(collection, lastDocument) ?? null,
    };
  }

  async fetchRecord(key: RecordKey): Promise<void> {
    const { actor, syncedCollections } = this.replica;
    if (!syncedCollections.includes(key.collection)) return;

    const request = this.remote.fetchDocument(getRecordPath(key));
    const document = await withTimeout(request, REQUEST_TIMEOUT_MS);
    // The server answers for the caller's current role, which can be higher than the replica's.
    if (document && canView(actor, key.collection, document)) {
      this.mergeDocuments(key.collection, [document]);
    }
  }

  countRecords(collection: CollectionName, filters: QueryFilter[]): Promise<number> {
    const request = this.remote.countDocuments(this.buildQuery(collection, filters));
    return withTimeout(request, REQUEST_TIMEOUT_MS);
  }

  mergeDocuments(collection: CollectionName, documents: readonly DocumentData[]): void {
    const records = documents.flatMap((data) => {
      try {
        return parseStoredRecord(collection, data);
      } catch (error) {
        // One malformed document must not stop the rest of the collection from syncing.
        this.reportError(`parse ${collection}/${String(data.id)}`, error);
        return [];
      }
    });
    this.replica.mergeRecords(collection, records);
  }
}
