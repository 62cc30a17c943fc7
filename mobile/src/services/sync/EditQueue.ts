import { editSchema, getCreatedRecordId, type Edit } from '@sampan/domain/edits/edit';
import { REJECTION_REASONS } from '@sampan/domain/edits/rejection';
import * as z from 'zod';

import type { KeyValueStorage } from './ports';
import { getUserKeyPrefix, parseStoredJson, readByPrefix } from './storedJson';
import { SerialExecutor } from '../SerialExecutor';

const QUEUE_FORMAT_VERSION = 1;

const notSavedReasonSchema = z.enum([...REJECTION_REASONS, 'setAside', 'dependencyNotSaved']);

const queueEntrySchema = z.object({
  formatVersion: z.literal(QUEUE_FORMAT_VERSION),
  sequence: z.int(),
  edit: editSchema,
  /** Names the edit's subject for the Sync screen, since the record itself may be gone by then. */
  label: z.string(),
  /** Null while the edit is pending. */
  notSavedReason: notSavedReasonSchema.nullable(),
});

type NotSavedReason = z.infer<typeof notSavedReasonSchema>;
export type QueueEntry = z.infer<typeof queueEntrySchema>;

/** An entry that cannot be parsed. Its text is kept so that the person can still copy it. */
export interface CorruptEntry {
  id: string;
  text: string;
}

/** The entry of `editId`, then each later entry that mentions a record that these would create. */
function findWithDependents(entries: readonly QueueEntry[], editId: string): QueueEntry[] {
  const createdRecordIds: string[] = [];
  const mentionsCreatedRecord = ({ payload }: Edit) =>
    createdRecordIds.some((recordId) => JSON.stringify(payload).includes(`"${recordId}"`));

  const foundEntries: QueueEntry[] = [];
  for (const entry of entries) {
    if (entry.edit.id !== editId && !mentionsCreatedRecord(entry.edit)) continue;
    foundEntries.push(entry);
    const createdId = getCreatedRecordId(entry.edit.payload);
    if (createdId) createdRecordIds.push(createdId);
  }
  return foundEntries;
}

/**
 * The server's rejection of an id is final, so a rejected edit needs a new one. It is derived, so
 * that repeating an interrupted retry is harmless. Any other edit may already have been applied.
 */
function getRetryId({ edit, sequence, notSavedReason }: QueueEntry): string {
  const wasRejected = REJECTION_REASONS.some((reason) => reason === notSavedReason);
  return wasRejected ? `${edit.id.replace(/-retry\d+$/, '')}-retry${sequence}` : edit.id;
}

/** One person's pending and not-saved edits, each under its own storage key. */
export class EditQueue {
  /** The three lists are replaced on every change and never mutated. */
  pendingEntries: readonly QueueEntry[] = [];
  notSavedEntries: readonly QueueEntry[] = [];
  corruptEntries: readonly CorruptEntry[] = [];
  private lastSequence = 0;
  private readonly executor = new SerialExecutor();
  private readonly keyPrefix: string;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
  ) {
    this.keyPrefix = getUserKeyPrefix(userId, 'queue');
  }

  async load(): Promise<void> {
    const entries: QueueEntry[] = [];
    const corruptEntries: CorruptEntry[] = [];
    for (const [id, text] of await readByPrefix(this.storage, this.keyPrefix)) {
      const entry = parseStoredJson(text, queueEntrySchema);
      if (entry?.edit.id === id) entries.push(entry);
      else corruptEntries.push({ id, text });
    }
    entries.sort((first, second) => first.sequence - second.sequence);

    this.lastSequence = entries.at(-1)?.sequence ?? 0;
    this.pendingEntries = entries.filter(({ notSavedReason }) => notSavedReason === null);
    this.notSavedEntries = entries.filter(({ notSavedReason }) => notSavedReason !== null);
    this.corruptEntries = corruptEntries;
  }

  /** Resolves once the edit is stored. */
  append(edit: Edit, label: string): Promise<void> {
    return this.executor.run(() => this.writePendingEntry(edit, label));
  }

  /** Moves a not-saved edit, and the edits that depend on it, to the end of the pending list. */
  requeue(editId: string): Promise<void> {
    return this.executor.run(async () => {
      for (const entry of findWithDependents(this.notSavedEntries, editId)) {
        const id = getRetryId(entry);
        await this.writePendingEntry({ ...entry.edit, id }, entry.label);
        if (id !== entry.edit.id) await this.removeEntry(entry.edit.id);
      }
    });
  }

  remove(editId: string): Promise<void> {
    return this.executor.run(() => this.removeEntry(editId));
  }

  /** Moves a pending edit, and the edits that depend on it, to the not-saved list. Returns them. */
  markNotSaved(editId: string, reason: NotSavedReason): Promise<QueueEntry[]> {
    return this.executor.run(async () => {
      const entries = findWithDependents(this.pendingEntries, editId);
      const movedEntries = entries.map<QueueEntry>((entry, index) => ({
        ...entry,
        notSavedReason: index === 0 ? reason : 'dependencyNotSaved',
      }));
      for (const entry of movedEntries) {
        await this.writeEntry(entry);
        this.removeFromLists(entry.edit.id);
        this.notSavedEntries = [...this.notSavedEntries, entry];
      }
      return movedEntries;
    });
  }

  waitForWrites(): Promise<void> {
    return this.executor.run(() => Promise.resolve());
  }

  private async writePendingEntry(edit: Edit, label: string): Promise<void> {
    this.lastSequence += 1;
    const entry: QueueEntry = {
      formatVersion: QUEUE_FORMAT_VERSION,
      sequence: this.lastSequence,
      edit,
      label,
      notSavedReason: null,
    };
    await this.writeEntry(entry);
    this.removeFromLists(edit.id);
    this.pendingEntries = [...this.pendingEntries, entry];
  }

  private writeEntry(entry: QueueEntry): Promise<void> {
    return this.storage.setItem(this.keyPrefix + entry.edit.id, JSON.stringify(entry));
  }

  private async removeEntry(editId: string): Promise<void> {
    await this.storage.removeItems([this.keyPrefix + editId]);
    this.removeFromLists(editId);
  }

  private removeFromLists(editId: string): void {
    this.pendingEntries = this.pendingEntries.filter(({ edit }) => edit.id !== editId);
    this.notSavedEntries = this.notSavedEntries.filter(({ edit }) => edit.id !== editId);
    this.corruptEntries = this.corruptEntries.filter(({ id }) => id !== editId);
  }
}
