import { RequestRejectedError } from '@sampan/domain/api/callable';
import type { PasswordChange } from '@sampan/domain/staff/password';
import { createStore } from 'zustand';

import type { AppServices } from '../../services/appServices';
import { acquireInstanceLock } from '../../services/device/instanceLock';
import {
  clearCredential,
  confirmPassword,
  keepCredentialInMemory,
  replacePassword,
  signInWithPassword,
  storeCredential,
} from '../../services/firebase/authentication';
import { reportError } from '../../services/reportError';
import type { AccountStatus, SessionEndReason } from '../../services/sync/ports';
import { removeStoredReplica } from '../../services/sync/ReplicaStorage';
import { readStoredJson } from '../../services/sync/storedJson';
import { SerialExecutor } from '../../services/SerialExecutor';
import { SessionLock } from './SessionLock';
import {
  openUserSession,
  savedAccountSchema,
  type SavedAccount,
  type UserSession,
} from './userSession';

const ACCOUNT_KEY = 'device/account';

type SessionState =
  | { status: 'starting' | 'startFailed' | 'openInAnotherTab' }
  | { status: 'signedOut'; reason?: SessionEndReason }
  | { status: 'signedIn'; session: UserSession };

/** Opens and closes user sessions. Transitions run one at a time. */
export class SessionController {
  readonly store = createStore<SessionState>(() => ({ status: 'starting' }));
  readonly lock: SessionLock;
  private readonly executor = new SerialExecutor();
  private hasInstanceLock = false;

  constructor(private readonly services: AppServices) {
    this.lock = new SessionLock({
      ...services,
      removeStoredCredential: () => keepCredentialInMemory(services.firebase),
    });
  }

  /** Restores the saved sign-in without waiting for the network. */
  start({ takeOver } = { takeOver: false }): Promise<void> {
    return this.runTransition(async () => {
      this.setState({ status: 'starting' });
      const onReleaseRequested = () => {
        this.hasInstanceLock = false;
        return this.runTransition(() => this.closeSession({ status: 'openInAnotherTab' }));
      };
      this.hasInstanceLock ||= await acquireInstanceLock({ takeOver, onReleaseRequested });
      if (!this.hasInstanceLock) return this.setState({ status: 'openInAnotherTab' });

      const account = await readStoredJson(this.services.storage, ACCOUNT_KEY, savedAccountSchema);
      if (!account) {
        // The iOS keychain survives a reinstall, which the saved account does not.
        this.discardCredential();
        return this.setState({ status: 'signedOut' });
      }
      await this.lock.load();
      if (this.lock.isAwaitingPassword) this.discardCredential();
      await this.openSession(account);
    });
  }

  /** Waits for a pending start, whose result tells whether another tab holds the lock. */
  async takeOverFromOtherTab(): Promise<void> {
    const { status } = await this.executor.run(() => Promise.resolve(this.store.getState()));
    if (status === 'openInAnotherTab') await this.start({ takeOver: true });
  }

  stop(): Promise<void> {
    return this.runTransition(() => this.closeSession({ status: 'starting' }));
  }

  async signIn(email: string, password: string): Promise<void> {
    const { profile, actor } = await signInWithPassword(this.services.firebase, email, password);
    const account = savedAccountSchema.parse({ ...profile, role: actor.role });
    await this.executor.run(async () => {
      await this.lock.reset();
      await this.lock.recordPasswordSignIn();
      await this.saveAndOpenSession(account);
    });
  }

  /** Signs the current person in again, which unlocks the session and leaves its screens open. */
  async repeatSignIn(password: string): Promise<void> {
    const session = this.getSession();
    if (!session) throw new Error('repeatSignIn requires an open session');

    try {
      await signInWithPassword(this.services.firebase, session.account.email, password);
    } catch (error) {
      const isDisabled = error instanceof RequestRejectedError && error.reason === 'disabled';
      if (isDisabled) await this.signOut('disabled');
      throw error;
    }
    await this.executor.run(async () => {
      await this.lock.recordPasswordSignIn();
      this.getSession()?.connect();
    });
  }

  async changePassword({ currentPassword, newPassword }: PasswordChange): Promise<void> {
    const { firebase } = this.services;
    await confirmPassword(firebase, currentPassword);
    const previousLockState = this.lock.store.getState();
    // Before the request, because the server may apply it without the response arriving.
    await this.lock.recordPasswordChange();
    try {
      await replacePassword(firebase, newPassword);
    } catch (error) {
      if (error instanceof RequestRejectedError && !previousLockState.passwordRequiredReason) {
        await storeCredential(firebase);
        await this.lock.updateState(previousLockState);
      }
      throw error;
    }
  }

  /** Removes the replica and the credential. The queue stays for this person's next sign-in. */
  signOut(reason?: SessionEndReason): Promise<void> {
    return this.runTransition(async () => {
      const session = this.getSession();
      if (!session) return;
      const { storage } = this.services;

      await Promise.all(
        [...session.signOutTasks].map((task) =>
          task().catch((error: unknown) => reportError('run a sign-out task', error)),
        ),
      );
      await this.closeSession({ status: 'starting' });
      await removeStoredReplica(storage, session.actor.id);
      await storage.removeItems([ACCOUNT_KEY]);
      await this.lock.reset();
      this.discardCredential();
      this.setState({ status: 'signedOut', reason });
    });
  }

  /** Not awaited: Auth queues this behind its start-up, which can hang for a minute offline. */
  private discardCredential(): void {
    clearCredential(this.services.firebase).catch((error: unknown) =>
      reportError('clear the credential', error),
    );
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
    if (!this.lock.isAwaitingPassword) session.connect();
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
