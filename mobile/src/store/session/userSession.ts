import { ACCOUNT_DISABLED, RequestRejectedError } from '@sampan/domain/api/callable';
import type { Actor } from '@sampan/domain/staff/policy';
import { staffSchema } from '@sampan/domain/staff/schema';
import type * as z from 'zod';
import { createStore, type StoreApi } from 'zustand';

import type { AppServices } from '../../services/appServices';
import { deleteSavedFiles } from '../../services/device/files/savedFiles';
import { generateId } from '../../services/device/generateId';
import { deviceNotifications } from '../../services/device/notifications';
import { subscribeToReconnectSignals } from '../../services/device/reconnectSignals';
import { callFunction } from '../../services/firebase/callFunction';
import { createRemoteStore } from '../../services/firebase/remoteStore';
import { reportError } from '../../services/reportError';
import type { QueueEntry } from '../../services/sync/EditQueue';
import { RemoteUnavailableError } from '../../services/sync/errors';
import type { AccountStatus } from '../../services/sync/ports';
import { SyncEngine, type SyncState } from '../../services/sync/SyncEngine';
import type { FunctionCaller } from '../appServices';
import { LocalValues } from './LocalValues';

/** Enough to open the app offline, before Firebase Auth has started. It holds no credential. */
export const savedAccountSchema = staffSchema.pick({
  id: true,
  email: true,
  displayName: true,
  role: true,
});

export type SavedAccount = z.infer<typeof savedAccountSchema>;

export interface SessionSyncState extends SyncState {
  /** The edit that the server rejected most recently, followed by its dependents. */
  lastRejectedEntries: readonly QueueEntry[];
}

/** Everything that belongs to the signed-in person in their current role. */
export interface UserSession {
  account: SavedAccount;
  actor: Actor;
  engine: SyncEngine;
  syncStore: StoreApi<SessionSyncState>;
  localValues: LocalValues;
  /** For operations that cannot queue. Rejects at once while offline. */
  runOnlineRequest: <Result>(sendRequest: () => Promise<Result>) => Promise<Result>;
  /** Calls a function through `runOnlineRequest`. */
  callFunction: FunctionCaller;
  /** Each runs once when the person signs out or is signed out. */
  signOutTasks: Set<() => Promise<void>>;
  /** Starts syncing, which needs a credential. Later calls do nothing. */
  connect(): void;
  close(): Promise<void>;
}

export async function openUserSession(
  { firebase, storage }: AppServices,
  account: SavedAccount,
  onAccountChanged: (status: AccountStatus) => void,
): Promise<UserSession> {
  const actor = { id: account.id, role: account.role };
  const engine: SyncEngine = new SyncEngine({
    actor,
    storage,
    remote: createRemoteStore(firebase, actor.id),
    getCurrentTime: () => Date.now(),
    getRandomFraction: Math.random,
    generateId,
    reportError,
    onStateChanged: () => syncStore.setState(engine.getState()),
    onEditsRejected: (entries) => syncStore.setState({ lastRejectedEntries: entries }),
    onAccountChanged,
  });
  const localValues = new LocalValues(engine.priorityStorage, actor.id);
  await Promise.all([engine.load(), localValues.load()]);

  const syncStore = createStore<SessionSyncState>(() => ({
    ...engine.getState(),
    lastRejectedEntries: [],
  }));
  let isStarted = false;
  const unsubscribe = subscribeToReconnectSignals(() => engine.syncNow());

  async function runOnlineRequest<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
    try {
      if (engine.getState().connectionStatus === 'offline') {
        throw new RemoteUnavailableError('The request needs a connection');
      }
      return await sendRequest();
    } catch (error) {
      const isDisabled = error instanceof RequestRejectedError && error.reason === ACCOUNT_DISABLED;
      if (isDisabled || error instanceof RemoteUnavailableError) engine.syncNow();
      throw error;
    }
  }

  return {
    account,
    actor,
    engine,
    syncStore,
    localValues,
    // Registered here, because a revoked session can end at launch before any screen has mounted.
    signOutTasks: new Set([deleteSavedFiles, deviceNotifications.removeAll]),

    runOnlineRequest,
    callFunction: (contract, request) =>
      runOnlineRequest(() => callFunction(firebase, contract, request)),

    connect() {
      if (isStarted) return;
      isStarted = true;
      engine.start();
    },

    async close() {
      unsubscribe();
      await Promise.all([engine.stop(), localValues.waitForWrites()]);
    },
  };
}
