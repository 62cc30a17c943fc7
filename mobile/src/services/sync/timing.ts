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
