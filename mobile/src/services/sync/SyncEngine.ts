import { editPayloadSchema, planEdit, type EditPayload } from '@sampan/domain/edits/edit';
import { isLiveRecord, type CollectionName } from '@sampan/domain/records/collections';
import type { QueryFilter } from '@sampan/domain/records/query';
import type { RecordKey } from '@sampan/domain/records/writes';
import type { Actor } from '@sampan/domain/staff/policy';
import { SECOND_MS } from '@sampan/domain/time/durations';

import { Connection, type ConnectionStatus } from './Connection';
import { Downloader } from './Downloader';
import { EditQueue, type CorruptEntry, type QueueEntry } from './EditQueue';
import { RemoteUnavailableError } from './errors';
import { LocalView, type ViewSnapshot } from './LocalView';
import type { AccountStatus, ErrorReporter, KeyValueStorage, RemoteStore } from './ports';
import { createPriorityStorage } from './priorityStorage';
import { RemoteReader, type PageCursor, type PageRequest } from './RemoteReader';
import { Replica } from './Replica';
import { ReplicaStorage } from './ReplicaStorage';
import { sendEdit } from './sendEdit';
import { createThrottledTask } from './throttle';
import { Uploader } from './Uploader';

const MIN_NOTIFY_DELAY_MS = 16;
const MAX_NOTIFY_DELAY_MS = SECOND_MS;
const NOTIFY_DELAY_PER_EDIT_MS = 5;
const SAVE_DELAY_MS = 50;
const SAVE_RETRY_DELAY_MS = 30 * SECOND_MS;

interface SyncDependencies {
  actor: Actor;
  storage: KeyValueStorage;
  remote: RemoteStore;
  getCurrentTime: () => number;
  getRandomFraction: () => number;
  generateId: () => string;
  reportError: ErrorReporter;
  onStateChanged: () => void;
  onEditsRejected: (entries: readonly QueueEntry[]) => void;
  /** The engine has disconnected. A new role needs a new engine. */
  onAccountChanged: (account: AccountStatus) => void;
}

export interface SyncState extends ViewSnapshot {
  connectionStatus: ConnectionStatus;
  lastSyncAt: number | null;
  pendingEntries: readonly QueueEntry[];
  notSavedEntries: readonly QueueEntry[];
  corruptEntries: readonly CorruptEntry[];
  stuckEditId: string | null;
  /** True when the replica is only in memory, so the next launch needs a connection. */
  isStorageFull: boolean;
}

/** Each notification lays every pending edit over the replica again, so a long queue gets fewer. */
function getNotifyDelay(pendingCount: number): number {
  return Math.min(
    MIN_NOTIFY_DELAY_MS + pendingCount * NOTIFY_DELAY_PER_EDIT_MS,
    MAX_NOTIFY_DELAY_MS,
  );
}

/** The replica, edit queue and connection of one actor. */
export class SyncEngine {
  /** For data that, like the queue, must outlive the stored replica when storage is full. */
  readonly priorityStorage: KeyValueStorage;
  private readonly replica: Replica;
  private readonly replicaStorage: ReplicaStorage;
  private readonly view: LocalView;
  private readonly queue: EditQueue;
  private readonly reader: RemoteReader;
  private readonly downloader: Downloader;
  private readonly uploader: Uploader;
  private readonly connection: Connection;
  private readonly saveTask = createThrottledTask(
    () => void this.saveReplica(),
    () => SAVE_DELAY_MS,
  );
  private readonly saveRetryTask = createThrottledTask(
    () => void this.saveReplica({ retryIfFull: true }),
    () => SAVE_RETRY_DELAY_MS,
  );
  private readonly notifyTask;

  constructor(private readonly dependencies: SyncDependencies) {
    const { actor, storage, remote, getCurrentTime, reportError, onStateChanged } = dependencies;
    const replica = new Replica(actor);
    const reader = new RemoteReader(remote, replica, reportError);
    const scheduleNotification = () => this.notifyTask.schedule();

    this.notifyTask = createThrottledTask(onStateChanged, () =>
      getNotifyDelay(this.queue.pendingEntries.length),
    );
    this.replica = replica;
    this.reader = reader;
    this.replicaStorage = new ReplicaStorage(storage, replica, reportError);
    this.view = new LocalView(replica);
    this.priorityStorage = createPriorityStorage(storage, (cause) => this.evictReplica(cause));
    this.queue = new EditQueue(this.priorityStorage, actor.id);
    this.downloader = new Downloader({
      remote,
      replica,
      reader,
      onPageLoaded: scheduleNotification,
      onSnapshotApplied: () => this.handleSnapshotApplied(),
      onListenerInterrupted: () => this.connection.probeNow(),
    });
    this.uploader = new Uploader({
      ...dependencies,
      queue: this.queue,
      sendEdit: (edit, signal) =>
        sendEdit({ remote, replica, reader }, edit, getCurrentTime(), signal),
      checkConnection: async () => void (await this.connection.checkAccount()),
      saveReplica: () => this.saveReplica(),
      onQueueChanged: scheduleNotification,
    });
    this.connection = new Connection({
      ...dependencies,
      runWhileConnected: (serverTime, signal) =>
        Promise.all([this.downloader.run(serverTime, signal), this.uploader.run(signal)]),
      onStatusChanged: scheduleNotification,
      onHeartbeat: () => this.recordSyncProgress(),
    });
  }

  /** Reads the stored replica and queue. It never waits for the network. */
  async load(): Promise<void> {
    await Promise.all([this.queue.load(), this.replicaStorage.load()]);
  }

  start(): void {
    void this.connection.run();
  }

  /** Resolves once nothing more will be written to storage. */
  async stop(): Promise<void> {
    this.connection.stop();
    this.saveTask.dispose();
    this.saveRetryTask.dispose();
    this.notifyTask.dispose();
    await Promise.all([this.saveReplica(), this.queue.waitForWrites()]);
    await this.replicaStorage.close();
  }

  getState(): SyncState {
    const { pendingEntries, notSavedEntries, corruptEntries } = this.queue;
    return {
      ...this.view.getSnapshot(pendingEntries),
      connectionStatus: this.connection.status,
      lastSyncAt: this.replicaStorage.lastSyncAt,
      pendingEntries,
      notSavedEntries,
      corruptEntries,
      stuckEditId: this.uploader.stuckEditId,
      isStorageFull: this.replicaStorage.isFull,
    };
  }

  /** Resolves once the edit is stored. Rejects with `EditRejectedError` or `StorageFullError`. */
  async submitEdit(input: EditPayload, label: string): Promise<void> {
    const { actor, getCurrentTime, generateId } = this.dependencies;
    const payload = editPayloadSchema.parse(input);
    const now = getCurrentTime();
    planEdit(payload, { actor, now, getRecord: this.getState().overlay.getRecord });

    const edit = { id: generateId(), actorId: actor.id, createdAt: now, payload };
    await this.changeQueue(this.queue.append(edit, label));
  }

  /** Moves a pending edit and its dependents to the not-saved list, so that later edits are sent. */
  setEditAside(editId: string): Promise<void> {
    return this.changeQueue(this.queue.markNotSaved(editId, 'setAside'));
  }

  /** Queues a not-saved edit and its dependents again. */
  retryEdit({ edit }: QueueEntry): Promise<void> {
    return this.changeQueue(this.queue.requeue(edit.id));
  }

  dismissEdit(editId: string): Promise<void> {
    return this.changeQueue(this.queue.remove(editId));
  }

  syncNow(): void {
    this.connection.probeNow();
    this.uploader.sendNow();
  }

  /** Reads records beyond the window into the tables. They stay current until the next launch. */
  fetchPage(request: PageRequest): Promise<PageCursor | undefined> {
    return this.readWhileOnline(() => this.reader.fetchPage(request));
  }

  fetchRecord(key: RecordKey): Promise<void> {
    return this.readWhileOnline(() => this.reader.fetchRecord(key));
  }

  countRecords(collection: CollectionName, filters: QueryFilter[]): Promise<number> {
    return this.readWhileOnline(() => this.reader.countRecords(collection, filters));
  }

  private async readWhileOnline<Result>(read: () => Promise<Result>): Promise<Result> {
    if (this.connection.status !== 'online') throw new RemoteUnavailableError('Not connected');
    const result = await read();
    this.dependencies.onStateChanged();
    return result;
  }

  private async changeQueue(change: Promise<unknown>): Promise<void> {
    await change;
    this.dependencies.onStateChanged();
    this.uploader.sendNow();
  }

  private handleSnapshotApplied(): void {
    const { actor } = this.dependencies;
    const profile = this.replica.getRecord('staff', actor.id);
    if (isLiveRecord(profile) && (!profile.active || profile.role !== actor.role)) {
      this.connection.probeNow();
    }
    this.recordSyncProgress();
  }

  private recordSyncProgress(): void {
    if (this.downloader.isCurrent) {
      this.replicaStorage.lastSyncAt = this.dependencies.getCurrentTime();
    }
    this.saveTask.schedule();
    this.notifyTask.schedule();
  }

  /** Never rejects: the server holds every replicated record, so a failure loses nothing. */
  private async saveReplica(options = { retryIfFull: false }): Promise<void> {
    const wasFull = this.replicaStorage.isFull;
    try {
      await this.replicaStorage.save(options);
    } catch (error) {
      this.dependencies.reportError('store the replica', error);
      this.saveRetryTask.schedule();
    }
    if (this.replicaStorage.isFull !== wasFull) this.notifyTask.schedule();
  }

  private async evictReplica(cause: unknown): Promise<void> {
    this.dependencies.reportError('use device storage', cause);
    this.saveRetryTask.schedule();
    await this.replicaStorage.evict();
    this.notifyTask.schedule();
  }
}
