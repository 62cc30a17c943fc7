import type { Actor } from '@sampan/domain/staff/policy';
import { createContext, useContext, useEffect, useMemo } from 'react';
import type * as z from 'zod';
import { useStore } from 'zustand';

import { parseStoredJson } from '../../services/sync/storedJson';
import type { SessionController } from './SessionController';
import type { LockState } from './SessionLock';
import type { SavedAccount, SessionSyncState, UserSession } from './userSession';

export const SessionControllerContext = createContext<SessionController | null>(null);
export const UserSessionContext = createContext<UserSession | null>(null);

export function useSessionController(): SessionController {
  const controller = useContext(SessionControllerContext);
  if (!controller) throw new Error('useSessionController requires its context provider');
  return controller;
}

export function useLockState(): LockState {
  return useStore(useSessionController().lock.store);
}

export function useSession(): UserSession {
  const session = useContext(UserSessionContext);
  if (!session) throw new Error('useSession requires a signed-in user');
  return session;
}

export function useActor(): Actor {
  return useSession().actor;
}

export function useSyncState<Selected>(select: (state: SessionSyncState) => Selected): Selected {
  return useStore(useSession().syncStore, select);
}

export function useIsOffline(): boolean {
  return useSyncState(({ connectionStatus }) => connectionStatus === 'offline');
}

/** The signed-in person's name and e-mail, including a pending change of name. */
export function useProfile(): Pick<SavedAccount, 'displayName' | 'email'> {
  const { account } = useSession();
  return useSyncState(({ tables }) => tables.staff.get(account.id)) ?? account;
}

export function useLocalValue<Value>(key: string, schema: z.ZodType<Value>): Value | undefined {
  const text = useStore(useSession().localValues.store, (values) => values[key]);
  return useMemo(() => parseStoredJson(text, schema), [text, schema]);
}

/** Registers `task` to run at sign-out. It must finish promptly without a network. */
export function useSignOutTask(task: () => Promise<void>): void {
  const { signOutTasks } = useSession();
  useEffect(() => {
    signOutTasks.add(task);
    return () => void signOutTasks.delete(task);
  }, [signOutTasks, task]);
}
