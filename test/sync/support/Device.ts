import type { EditPayload } from '@sampan/domain/edits/edit';
import { COLLECTIONS } from '@sampan/domain/records/collections';
import type { Actor } from '@sampan/domain/staff/policy';
import type { QueueEntry } from '@sampan/mobile/src/services/sync/EditQueue';
import type { AccountStatus, RemoteStore } from '@sampan/mobile/src/services/sync/ports';
import { removeStoredReplica } from '@sampan/mobile/src/services/sync/ReplicaStorage';
import { SyncEngine } from '@sampan/mobile/src/services/sync/SyncEngine';
import { expect } from 'vitest';

import type { Random } from '../../../dev/sample/random';
import { createMemoryStorage } from '../../support/memoryStorage';
import { AppProcess } from './AppProcess';
import type { Network } from './Network';
import { waitUntil } from './time';

/** One person's phone: the real sync engine over storage that outlives each launch. */
export class Device {
  readonly storage = createMemoryStorage();
  /** The edits whose form has closed, in order. */
  readonly savedEdits: { id: string; payload: EditPayload }[] = [];
  /** The entries of each rejection toast. */
  readonly rejections: (readonly QueueEntry[])[] = [];
  readonly reportedErrors: { operation: string; error: unknown }[] = [];
  clockOffsetMs = 0;
  process = new AppProcess();
  engine: SyncEngine;
  private isSessionOpen = false;

  constructor(
    public actor: Actor,
    readonly network: Network,
    /** The server's end of `network`. A test may spy on it. */
    readonly remote: RemoteStore,
    private readonly random: Random,
  ) {}

  get isRunning(): boolean {
    return this.isSessionOpen && !this.process.isKilled;
  }

  get state() {
    return this.engine.getState();
  }

  getCurrentTime(): number {
    return Date.now() + this.clockOffsetMs;
  }

  listIds(collection): string[] {
    return [...this.state.tables[collection].keys()].sort();
  }

  listStorageKeys(area: string): string[] {
    const prefix = `user/${this.actor.id}/${area}/`;
    return [...this.storage.items.keys()].filter((key) => key.startsWith(prefix));
  }

  /** Kills the app if it is running, and launches it. */
  async restart({ remainingWriteCount = Infinity } = {}): Promise<void> {
    this.process.kill();
    this.process = new AppProcess();
    this.process.remainingWriteCount = remainingWriteCount;
    await this.runUntilKilled(this.openSession(this.process));
  }

  async submitEdit(payload: EditPayload): Promise<void> {
    const label = this.random.nextId();
    const saveEdit = async () => {
      await this.engine.submitEdit(payload, label);
      this.savedEdits.push(this.state.pendingEntries.find((entry) => entry.label === label).edit);
    };
    await this.runUntilKilled(saveEdit());
  }

  waitForEmptyQueue(): Promise<void> {
    return waitUntil(() => expect(this.state.pendingEntries).toEqual([]));
  }

  /** Pages through every record beyond the window, as a list that is scrolled to its end does. */
  async fetchOlderRecords(collection, pageSize = 2): Promise<void> {
    const { engine } = this;
    const { completeAfter } = this.state.coverage[collection];
    if (completeAfter === null) return;
    const filters = [[COLLECTIONS[collection].window.field, '<=', completeAfter]];
    let cursor;
    do {
      cursor = await engine.fetchPage({ collection, filters, pageSize, cursor });
    } while (cursor);
  }

  private runUntilKilled(task: Promise<unknown>): Promise<unknown> {
    return Promise.race([task, this.process.killed]);
  }

  private async openSession(process: AppProcess): Promise<void> {
    this.isSessionOpen = false;
    const engine = new SyncEngine({
      actor: this.actor,
      storage: process.wrapStorage(this.storage),
      remote: process.wrapRemote(this.network.wrapRemote(this.remote)),
      getCurrentTime: () => this.getCurrentTime(),
      getRandomFraction: this.random.nextFraction,
      generateId: this.random.nextId,
      reportError: (operation, error) => this.reportedErrors.push({ operation, error }),
      // As the app's store does, which exercises the view's caches.
      onStateChanged: () => engine.getState(),
      onEditsRejected: (entries) => this.rejections.push(entries),
      onAccountChanged: (account) => this.handleAccountChange(process, account),
    });
    this.engine = engine;
    process.killed.then(() => engine.stop());

    await engine.load();
    if (process.isKilled) return;
    engine.start();
    this.isSessionOpen = true;
  }

  /** Does what `SessionController` does: signs out, or opens a session in the new role. */
  private async handleAccountChange(process: AppProcess, account: AccountStatus): Promise<void> {
    this.isSessionOpen = false;
    await this.engine.stop();
    if (process.isKilled) return;

    if (account.status === 'active') {
      this.actor = account.actor;
      await this.openSession(process);
    } else {
      await removeStoredReplica(process.wrapStorage(this.storage), this.actor.id);
      process.kill();
    }
  }
}
