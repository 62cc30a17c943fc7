import type { Edit, EditResult } from '@sampan/domain/edits/edit';

import type { EditQueue, QueueEntry } from './EditQueue';
import { RemoteUnavailableError } from './errors';
import type { ErrorReporter } from './ports';
import { AutoResetEvent } from './AutoResetEvent';
import { getBackoffDelay } from './timing';

const STUCK_FAILURE_COUNT = 3;

interface UploaderDependencies {
  queue: EditQueue;
  sendEdit: (edit: Edit, signal: AbortSignal) => Promise<EditResult>;
  /** Rejects when Firebase does not answer or the account has changed. */
  checkConnection: () => Promise<void>;
  saveReplica: () => Promise<void>;
  getRandomFraction: () => number;
  reportError: ErrorReporter;
  onQueueChanged: () => void;
  onEditsRejected: (entries: readonly QueueEntry[]) => void;
}

/** Sends pending edits one at a time, in order. Only a rejection by the server drops one. */
export class Uploader {
  private workEvent = new AutoResetEvent();
  private failure: { editId: string; count: number } | undefined;

  constructor(private readonly dependencies: UploaderDependencies) {}

  /** The first pending edit, if it keeps failing although Firebase answers. */
  get stuckEditId(): string | null {
    const editId = this.dependencies.queue.pendingEntries[0]?.edit.id;
    return editId && this.getFailureCount(editId) >= STUCK_FAILURE_COUNT ? editId : null;
  }

  sendNow(): void {
    this.workEvent.set();
  }

  /** Resolves when `signal` aborts, and rejects when the connection is lost. */
  async run(signal: AbortSignal): Promise<void> {
    const { queue, checkConnection, getRandomFraction, reportError, onQueueChanged } =
      this.dependencies;
    const workEvent = new AutoResetEvent();
    this.workEvent = workEvent;
    signal.addEventListener('abort', () => workEvent.set());

    while (!signal.aborted) {
      const edit = queue.pendingEntries[0]?.edit;
      if (!edit) {
        await workEvent.wait();
        continue;
      }
      try {
        await this.processEdit(edit, signal);
      } catch (error) {
        if (signal.aborted) return;
        await checkConnection();
        reportError(`send edit ${edit.id}`, error);
        this.failure = { editId: edit.id, count: this.getFailureCount(edit.id) + 1 };
        onQueueChanged();
        await workEvent.wait(getBackoffDelay(this.failure.count, getRandomFraction()));
      }
    }
  }

  private async processEdit(edit: Edit, signal: AbortSignal): Promise<void> {
    const { queue, sendEdit, saveReplica, onQueueChanged, onEditsRejected } = this.dependencies;
    const result = await sendEdit(edit, signal);
    // The next connection sends the edit again, and its receipt makes that harmless.
    if (signal.aborted) return;

    if (result.status === 'disabled') {
      // The account check that follows ends the session, unless the account was enabled again.
      throw new RemoteUnavailableError('The server reports the account as disabled');
    }
    if (result.status === 'rejected') {
      const entries = await queue.markNotSaved(edit.id, result.reason);
      if (entries.length > 0) onEditsRejected(entries);
    } else {
      // In this order, so that a restart in between still shows the edit's result.
      await saveReplica();
      if (signal.aborted) return;
      await queue.remove(edit.id);
    }
    this.failure = undefined;
    onQueueChanged();
  }

  private getFailureCount(editId: string): number {
    return this.failure?.editId === editId ? this.failure.count : 0;
  }
}
