import type { Actor } from '@sampan/domain/staff/policy';

import { RemoteUnavailableError } from './errors';
import type { AccountStatus, ErrorReporter, RemoteStore } from './ports';
import { AutoResetEvent } from './AutoResetEvent';
import { getBackoffDelay, HEARTBEAT_INTERVAL_MS, PROBE_TIMEOUT_MS, withTimeout } from './timing';

/** "offline" means that Firebase does not answer, whatever the device's network state is. */
export type ConnectionStatus = 'connecting' | 'online' | 'offline';

interface ConnectionDependencies {
  actor: Actor;
  remote: RemoteStore;
  getRandomFraction: () => number;
  reportError: ErrorReporter;
  /** Runs until `signal` aborts. A rejection closes the connection and schedules a new one. */
  runWhileConnected: (serverTime: number, signal: AbortSignal) => Promise<unknown>;
  onStatusChanged: () => void;
  onHeartbeat: () => void;
  /** The account was disabled, signed out or given another role. The connection has stopped. */
  onAccountChanged: (account: AccountStatus) => void;
}

/** Connects, probes the server while connected, and reconnects with backoff until stopped. */
export class Connection {
  status: ConnectionStatus = 'connecting';
  private isStopped = false;
  private failureCount = 0;
  private controller = new AbortController();
  private probeEvent = new AutoResetEvent();

  constructor(private readonly dependencies: ConnectionDependencies) {}

  async run(): Promise<void> {
    const { runWhileConnected, getRandomFraction, reportError } = this.dependencies;
    while (!this.isStopped) {
      this.controller = new AbortController();
      const { signal } = this.controller;
      // Created before the attempt, so that `probeNow` during an attempt that hangs skips the backoff.
      const retryEvent = new AutoResetEvent();
      this.probeEvent = retryEvent;
      try {
        const serverTime = await this.checkAccount({ refreshToken: true });
        this.setStatus('online');
        await Promise.all([runWhileConnected(serverTime, signal), this.runHeartbeat(signal)]);
      } catch (error) {
        if (this.isStopped) return;
        this.controller.abort();
        if (!(error instanceof RemoteUnavailableError)) reportError('sync with the server', error);
        this.setStatus('offline');
        this.failureCount += 1;
        this.probeEvent = retryEvent;
        await retryEvent.wait(getBackoffDelay(this.failureCount, getRandomFraction()));
      }
    }
  }

  stop(): void {
    this.isStopped = true;
    this.controller.abort();
    this.probeEvent.set();
  }

  /** Skips the current backoff or heartbeat interval. */
  probeNow(): void {
    this.probeEvent.set();
  }

  /** Resolves to the server time. Rejects when Firebase does not answer or the account changed. */
  async checkAccount(options = { refreshToken: false }): Promise<number> {
    const { actor, remote, onAccountChanged } = this.dependencies;
    const account = await withTimeout(remote.checkAccount(options), PROBE_TIMEOUT_MS);
    if (this.isStopped) throw new Error('The connection was stopped');
    if (account.status === 'active' && account.actor.role === actor.role) return account.serverTime;

    this.stop();
    onAccountChanged(account);
    throw new Error(`The account changed; its status is ${account.status}`);
  }

  private async runHeartbeat(signal: AbortSignal): Promise<void> {
    const probeEvent = new AutoResetEvent();
    this.probeEvent = probeEvent;
    signal.addEventListener('abort', () => probeEvent.set());

    for (;;) {
      await probeEvent.wait(HEARTBEAT_INTERVAL_MS);
      if (signal.aborted) return;
      await this.checkAccount();
      this.failureCount = 0;
      this.dependencies.onHeartbeat();
    }
  }

  private setStatus(status: ConnectionStatus): void {
    this.status = status;
    this.dependencies.onStatusChanged();
  }
}
