import type { InstanceLockRequest } from './instanceLock';

const LOCK_NAME = 'sampan-active-tab';
/** Covers a reload, during which the previous page briefly keeps the lock. */
const RELOAD_TIMEOUT_MS = 1000;
/** A frozen background tab cannot release the lock, so it is stolen after this time. */
const TAKE_OVER_TIMEOUT_MS = 3000;

function requestLock(options: LockOptions, onReleaseRequested: () => Promise<void>) {
  return new Promise<boolean>((resolve, reject) => {
    const channel = new BroadcastChannel(LOCK_NAME);
    const holdLock = async (lock: Lock | null) => {
      resolve(lock !== null);
      if (!lock) return;
      await new Promise((onMessage) => channel.addEventListener('message', onMessage));
      await onReleaseRequested();
    };
    navigator.locks
      .request(LOCK_NAME, options, holdLock)
      .catch((error: unknown) => {
        const errorName = error instanceof DOMException ? error.name : undefined;
        if (errorName === 'TimeoutError') return resolve(false);
        const wasStolen = errorName === 'AbortError';
        return wasStolen ? onReleaseRequested() : reject(error);
      })
      .finally(() => channel.close());
  });
}

/** One tab at a time may use storage, or two would send and overwrite the same queue and replica. */
export async function acquireInstanceLock(request: InstanceLockRequest): Promise<boolean> {
  // Without a timer, which on a busy machine can fire before a free lock is granted.
  if (await requestLock({ ifAvailable: true }, request.onReleaseRequested)) return true;

  const waitForLock = (timeoutMs: number) =>
    requestLock({ signal: AbortSignal.timeout(timeoutMs) }, request.onReleaseRequested);
  if (!request.takeOver) return waitForLock(RELOAD_TIMEOUT_MS);

  const channel = new BroadcastChannel(LOCK_NAME);
  channel.postMessage('release');
  channel.close();
  return (
    (await waitForLock(TAKE_OVER_TIMEOUT_MS)) ||
    requestLock({ steal: true }, request.onReleaseRequested)
  );
}
