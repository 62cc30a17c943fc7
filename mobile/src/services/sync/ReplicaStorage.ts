import { COLLECTION_NAMES, type CollectionName } from '@sampan/domain/records/collections';
import { roleSchema } from '@sampan/domain/staff/schema';
import * as z from 'zod';

import type { ErrorReporter, KeyValueStorage } from './ports';
import type { Replica } from './Replica';
import { advanceWindow, isInWindow } from './replicaWindow';
import { parseShard, serializeAllShards, serializeChangedShards } from './shards';
import { CACHE_KEY_PREFIX, getUserKeyPrefix, readStoredJson } from './storedJson';
import { SerialExecutor } from '../SerialExecutor';

const REPLICA_FORMAT_VERSION = 1;

const manifestSchema = z.object({
  formatVersion: z.literal(REPLICA_FORMAT_VERSION),
  role: roleSchema,
  lastSyncAt: z.number().nullable(),
  collections: z.record(
    z.string(),
    z.object({
      shardCount: z.int().min(0).max(100_000),
      cursor: z.number().nullable(),
      isLoaded: z.boolean(),
      completeAfter: z.number().nullable(),
    }),
  ),
});

type Manifest = z.infer<typeof manifestSchema>;

const getManifestKey = (userId: string) => `${getUserKeyPrefix(userId, 'replica')}manifest`;

export async function removeStoredReplica(storage: KeyValueStorage, userId: string): Promise<void> {
  await storage.removeItems([getManifestKey(userId)]);
  await storage.removeItems(await storage.listKeys(getUserKeyPrefix(userId, 'replica')));
  await storage.removeItems(
    await storage.listKeys(getUserKeyPrefix(userId, 'local') + CACHE_KEY_PREFIX),
  );
}

/**
 * Stores a replica as hash shards and one manifest. The manifest never claims more than the shards
 * hold: it is written after shards that gain records and before shards that lose coverage.
 */
export class ReplicaStorage {
  /** Device time at which the replica was last known to be current. */
  lastSyncAt: number | null = null;
  /** True from a failed save or an eviction until a save succeeds. */
  isFull = false;
  private readonly executor = new SerialExecutor();
  private readonly shardCounts = new Map<CollectionName, number>();
  private readonly corruptCollections = new Set<CollectionName>();
  private narrowedManifest: Manifest | undefined;
  private writtenManifestText: string | undefined;
  private hasUnusedShards = true;
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly replica: Replica,
    private readonly reportError: ErrorReporter,
  ) {}

  /** Never rejects. A replica of another role or format version is removed, and downloaded again. */
  async load(): Promise<void> {
    const { id: userId, role } = this.replica.actor;
    const reportError = (error: unknown) => this.reportError('open the stored replica', error);
    const manifest = await readStoredJson(
      this.storage,
      getManifestKey(userId),
      manifestSchema,
    ).catch(reportError);
    if (manifest?.role !== role)
      return removeStoredReplica(this.storage, userId).catch(reportError);

    this.lastSyncAt = manifest.lastSyncAt;
    await Promise.all(COLLECTION_NAMES.map((name) => this.loadCollection(name, manifest)));
    this.replica.removeRevokedRecords();
    for (const collection of COLLECTION_NAMES) advanceWindow(this.replica, collection);
    this.narrowedManifest = this.buildManifest();
  }

  /** While `isFull`, it writes only with `retryIfFull`, since an attempt may serialize every record. */
  save({ retryIfFull }: { retryIfFull: boolean }): Promise<void> {
    return this.executor.run(async () => {
      if (this.isClosed || (this.isFull && !retryIfFull)) return;
      try {
        await this.writeChanges();
        this.isFull = false;
      } catch (error) {
        this.isFull = true;
        throw error;
      }
    });
  }

  /** Waits for the running write, and ignores later calls to `save`. */
  close(): Promise<void> {
    return this.executor.run(async () => {
      this.isClosed = true;
    });
  }

  /** Frees the space of the stored replica. A later save writes all of it again. */
  evict(): Promise<void> {
    return this.executor.run(async () => {
      this.isFull = true;
      this.shardCounts.clear();
      this.narrowedManifest = undefined;
      this.writtenManifestText = undefined;
      for (const collection of COLLECTION_NAMES) this.replica.markAllDirty(collection);
      await removeStoredReplica(this.storage, this.replica.actor.id);
    });
  }

  private async loadCollection(collection: CollectionName, manifest: Manifest): Promise<void> {
    const entry = manifest.collections[collection];
    if (!entry) return;

    const state = this.replica.collections[collection];
    this.shardCounts.set(collection, entry.shardCount);
    const markCorrupt = (error: unknown) => {
      this.reportError(`read a stored shard of ${collection}`, error);
      this.corruptCollections.add(collection);
    };
    const texts = await this.storage.getItems(this.listShardKeys(collection)).catch(markCorrupt);
    for (const text of texts ?? []) {
      try {
        for (const record of parseShard(collection, text)) state.records.set(record.id, record);
      } catch (error) {
        markCorrupt(error);
      }
    }
    state.changedIds = new Set(state.records.keys());
    // The cursor survives corruption, so that the intact shards still receive their deletions.
    state.cursor = entry.cursor;
    state.coverage = {
      isLoaded: entry.isLoaded && !this.corruptCollections.has(collection),
      completeAfter: entry.completeAfter,
    };
  }

  private async writeChanges(): Promise<void> {
    if (this.narrowedManifest) await this.writeManifest(this.narrowedManifest);
    this.narrowedManifest = undefined;

    // Cursors are read first: records that arrive during the writes only make shards newer.
    const manifest = this.buildManifest();
    for (const collection of COLLECTION_NAMES) {
      await this.writeShards(collection);
      const entry = manifest.collections[collection];
      if (entry) entry.shardCount = this.shardCounts.get(collection) ?? 0;
    }
    await this.writeManifest(manifest);
    if (this.hasUnusedShards) await this.removeUnusedShards();
  }

  private async writeShards(collection: CollectionName): Promise<void> {
    const { records, dirtyIds, coverage } = this.replica.collections[collection];
    const isCorrupt = this.corruptCollections.has(collection);
    if (dirtyIds.size === 0 && !isCorrupt) return;

    const changedIds = [...dirtyIds];
    dirtyIds.clear();
    const storedCount = this.shardCounts.get(collection) ?? 0;
    const windowRecords = [...records.values()].filter((record) =>
      isInWindow(collection, record, coverage.completeAfter),
    );
    const { shardCount, textByIndex } =
      storedCount === 0 || isCorrupt
        ? serializeAllShards(windowRecords, storedCount || 1)
        : serializeChangedShards(windowRecords, storedCount, changedIds);

    try {
      for (const [index, text] of textByIndex) {
        await this.storage.setItem(this.getShardKey(collection, shardCount, index), text);
      }
    } catch (error) {
      for (const id of changedIds) dirtyIds.add(id);
      throw error;
    }
    this.corruptCollections.delete(collection);
    this.shardCounts.set(collection, shardCount);
    this.hasUnusedShards ||= shardCount !== storedCount;
  }

  private async removeUnusedShards(): Promise<void> {
    const userId = this.replica.actor.id;
    const shardKeys = COLLECTION_NAMES.flatMap((collection) => this.listShardKeys(collection));
    const usedKeys = new Set([getManifestKey(userId), ...shardKeys]);
    const storedKeys = await this.storage.listKeys(getUserKeyPrefix(userId, 'replica'));
    await this.storage.removeItems(storedKeys.filter((key) => !usedKeys.has(key)));
    this.hasUnusedShards = false;
  }

  private buildManifest(): Manifest {
    const collections: Manifest['collections'] = {};
    for (const collection of COLLECTION_NAMES) {
      const { cursor, coverage } = this.replica.collections[collection];
      const shardCount = this.shardCounts.get(collection) ?? 0;
      collections[collection] = { shardCount, cursor, ...coverage };
    }
    const { role } = this.replica.actor;
    return {
      formatVersion: REPLICA_FORMAT_VERSION,
      role,
      lastSyncAt: this.lastSyncAt,
      collections,
    };
  }

  private async writeManifest(manifest: Manifest): Promise<void> {
    const text = JSON.stringify(manifest);
    // An idle browser tab that stops after another took over must not overwrite the newer manifest.
    if (text === this.writtenManifestText) return;
    await this.storage.setItem(getManifestKey(this.replica.actor.id), text);
    this.writtenManifestText = text;
  }

  private listShardKeys(collection: CollectionName): string[] {
    const length = this.shardCounts.get(collection) ?? 0;
    return Array.from({ length }, (_, index) => this.getShardKey(collection, length, index));
  }

  // The key includes the shard count, so resharding never overwrites the shards in use.
  private getShardKey(collection: CollectionName, shardCount: number, index: number): string {
    const prefix = getUserKeyPrefix(this.replica.actor.id, 'replica');
    return `${prefix}${collection}/${shardCount}/${index}`;
  }
}
