import { createStore } from 'zustand';

import type { AppServices } from '../../services/appServices';
import { acquireInstanceLock } from '../../services/device/instanceLock';
import {
  clearCredential,
  signInWithPassword,
  type AuthFailure,
} from '../../services/firebase/authentication';
import { reportError } from '../../services/reportError';
import type { AccountStatus, SessionEndReason } from '../../services/sync/ports';
import { removeStoredReplica } from '../../services/sync/ReplicaStorage';
import { readStoredJson } from '../../services/sync/storedJson';
import { SerialExecutor } from '../../services/sync/timing';
import {
  openUserSession,
  savedAccountSchema,
  type SavedAccount,
  type UserSession,
} from './userSession';

const ACCOUNT_KEY = 'device/account';

export type SignInFailure = AuthFailure | SessionEndReason;

export type SessionState =
  | { status: 'starting' | 'startFailed' | 'openInAnotherTab' }
  | { status: 'signedOut'; reason?: SessionEndReason }
  | { status: 'signedIn'; session: UserSession };

/** Opens and closes user sessions. Transitions run one at a time. */
export class SessionController {
  readonly store = createStore<SessionState>(() => ({ status: 'starting' }));
  private readonly executor = new SerialExecutor();

  constructor(private readonly services: AppServices) {}

  /** Restores the saved sign-in without waiting for the network. */
  start({ takeOver } = { takeOver: false }): Promise<void> {
    return this.runTransition(async () => {
      this.setState({ status: 'starting' });
      const onReleaseRequested = () =>
        this.runTransition(() => this.closeSession({ status: 'openInAnotherTab' }));
      if (!(await acquireInstanceLock({ takeOver, onReleaseRequested }))) {
        return this.setState({ status: 'openInAnotherTab' });
      }

      const account = await readStoredJson(this.services.storage, ACCOUNT_KEY, savedAccountSchema);
      if (account) await this.openSession(account);
      else this.setState({ status: 'signedOut' });
    });
  }

  stop(): Promise<void> {
    return this.runTransition(() => this.closeSession({ status: 'starting' }));
  }

  /** Resolves to undefined on success. */
  async signIn(email: string, password: string): Promise<SignInFailure | undefined> {
    const result = await signInWithPassword(this.services.firebase, email, password);
    if (result.status !== 'active') return result.status;

    const account = savedAccountSchema.parse({ ...result.profile, role: result.actor.role });
    await this.executor.run(() => this.saveAndOpenSession(account));
    return undefined;
  }

  /** Removes the replica and the credential. The queue stays for this person's next sign-in. */
  signOut(reason?: SessionEndReason): Promise<void> {
    return this.runTransition(async () => {
      const session = this.getSession();
      if (!session) return;
      const { storage, firebase } = this.services;

      await Promise.all(
        [...session.signOutTasks].map((task) =>
          task().catch((error: unknown) => reportError('run a sign-out task', error)),
        ),
      );
      await this.closeSession({ status: 'starting' });
      await removeStoredReplica(storage, session.actor.id);
      await storage.removeItems([ACCOUNT_KEY]);
      // Not awaited: Auth queues this behind its start-up, which can hang for a minute offline.
      clearCredential(firebase).catch((error: unknown) => reportError('sign out', error));
      this.setState({ status: 'signedOut', reason });
    });
  }

  private async handleAccountChange(account: SavedAccount, change: AccountStatus): Promise<void> {
    if (change.status !== 'active') return this.signOut(change.status);
    await this.runTransition(async () => {
      if (this.getSession()?.account !== account) return;
      await this.closeSession({ status: 'starting' });
      await this.saveAndOpenSession({ ...account, role: change.actor.role });
    });
  }

  private async saveAndOpenSession(account: SavedAccount): Promise<void> {
    await this.services.storage.setItem(ACCOUNT_KEY, JSON.stringify(account));
    await this.openSession(account);
  }

  private async openSession(account: SavedAccount): Promise<void> {
    const session = await openUserSession(
      this.services,
      account,
      (change) => void this.handleAccountChange(account, change),
    );
    this.setState({ status: 'signedIn', session });
  }

  private async closeSession(nextState: SessionState): Promise<void> {
    const session = this.getSession();
    this.setState(nextState);
    await session?.close();
  }

  private async runTransition(transition: () => Promise<void>): Promise<void> {
    try {
      await this.executor.run(transition);
    } catch (error) {
      reportError('change the session', error);
      this.setState({ status: 'startFailed' });
    }
  }

  private getSession(): UserSession | undefined {
    const state = this.store.getState();
    return state.status === 'signedIn' ? state.session : undefined;
  }

  private setState(state: SessionState): void {
    this.store.setState(state, true);
  }
}
