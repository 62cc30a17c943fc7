import { SECOND_MS } from '@sampan/domain/time/durations';

import { RemoteUnavailableError } from './errors';

export const PROBE_TIMEOUT_MS = 8 * SECOND_MS;
export const REQUEST_TIMEOUT_MS = 60 * SECOND_MS;
export const HEARTBEAT_INTERVAL_MS = 20 * SECOND_MS;
const MAX_BACKOFF_MS = 15 * SECOND_MS;

/** A blocked network hangs instead of failing, so every request needs a deadline. */
export function withTimeout<Result>(request: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new RemoteUnavailableError(`No response within ${timeoutMs} ms`)),
      timeoutMs,
    );
    void request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Exponential backoff with jitter. `randomFraction` is in [0, 1). */
export function getBackoffDelay(failureCount: number, randomFraction: number): number {
  const ceiling = Math.min(SECOND_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
  return (ceiling * (1 + randomFraction)) / 2;
}

/** An auto-reset event for one waiting task: `set` ends the current wait, or else the next one. */
export class AutoResetEvent {
  private isSet = false;
  private release: (() => void) | undefined;

  set(): void {
    this.isSet = true;
    this.release?.();
  }

  async wait(timeoutMs?: number): Promise<void> {
    if (!this.isSet) {
      let timer: ReturnType<typeof setTimeout> | undefined;
      await new Promise<void>((resolve) => {
        this.release = resolve;
        if (timeoutMs !== undefined) timer = setTimeout(resolve, timeoutMs);
      });
      clearTimeout(timer);
    }
    this.isSet = false;
  }
}

/** Runs asynchronous tasks one at a time, in call order. */
export class SerialExecutor {
  private tail: Promise<unknown> = Promise.resolve();

  run<Result>(task: () => Promise<Result>): Promise<Result> {
    // A failure reaches that task's caller through its own promise and must not block later tasks.
    const result = this.tail.then(task, task);
    this.tail = result;
    return result;
  }
}
