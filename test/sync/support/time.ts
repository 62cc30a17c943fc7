import { vi } from 'vitest';

const VIRTUAL_START_TIME = Date.parse('2027-01-15T09:00:00+08:00');
const WAIT_TIMEOUT_MS = 100_000;

export const sleep = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs));

export const waitForever = () => new Promise<never>(() => undefined);

/** Makes the clock jump to the next timer whenever nothing else can run. Returns the undo. */
export function startVirtualTime() {
  vi.useFakeTimers({ now: VIRTUAL_START_TIME, toFake: ['setTimeout', 'clearTimeout', 'Date'] });
  const runNextTimer = () => {
    immediate = setImmediate(runNextTimer);
    vi.advanceTimersToNextTimer();
  };
  let immediate = setImmediate(runNextTimer);
  return () => {
    clearImmediate(immediate);
    vi.useRealTimers();
  };
}

/** Retries `assertion` until it passes. Unlike `vi.waitFor`, it also runs on virtual time. */
export async function waitUntil(assertion) {
  const startTime = Date.now();
  for (;;) {
    try {
      return await assertion();
    } catch (error) {
      const elapsedMs = Date.now() - startTime;
      if (elapsedMs > WAIT_TIMEOUT_MS) throw error;
      await sleep(Math.max(50, elapsedMs / 2));
    }
  }
}
