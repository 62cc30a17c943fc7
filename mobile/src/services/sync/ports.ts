import type { Edit, EditResult } from '@sampan/domain/edits/edit';
import type { DocumentData } from '@sampan/domain/records/documentCodec';
import type { QuerySpec } from '@sampan/domain/records/query';
import type { DocumentWrite } from '@sampan/domain/records/writes';
import type { Actor } from '@sampan/domain/staff/policy';

export interface KeyValueStorage {
  listKeys(prefix: string): Promise<string[]>;
  /** Resolves to one value per key, in order, with null for a missing key. */
  getItems(keys: readonly string[]): Promise<(string | null)[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItems(keys: readonly string[]): Promise<void>;
}

export type SessionEndReason = 'disabled' | 'credentialRevoked';

export type AccountStatus =
  { status: 'active'; actor: Actor; serverTime: number } | { status: SessionEndReason };

export interface RemoteSnapshot {
  /** True when the SDK answered from its memory cache, which is empty while offline. */
  isFromCache: boolean;
  getAllDocuments(): DocumentData[];
  getChangedDocuments(): DocumentData[];
}

export interface SnapshotObserver {
  onSnapshot(snapshot: RemoteSnapshot): void;
  onError(error: Error): void;
}

/** The server as one signed-in person sees it. */
export interface RemoteStore {
  /** `serverTime` is the ID token's issue time, so it is current only with `refreshToken`. */
  checkAccount(options: { refreshToken: boolean }): Promise<AccountStatus>;
  /** Resolves to undefined when the document is missing or not readable. */
  fetchDocument(path: string): Promise<DocumentData | undefined>;
  fetchDocuments(query: QuerySpec): Promise<DocumentData[]>;
  countDocuments(query: QuerySpec): Promise<number>;
  listen(query: QuerySpec, observer: SnapshotObserver): () => void;
  commitWrites(writes: readonly DocumentWrite[]): Promise<'committed' | 'denied'>;
  submitEdit(edit: Edit): Promise<EditResult>;
}

export type ErrorReporter = (operation: string, error: unknown) => void;
