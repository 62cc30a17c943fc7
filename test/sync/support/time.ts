import { vi } from 'vitest';

const VIRTUAL_START_TIME = Date.parse('2027-01-15T09:00:00+08:00');
const WAIT_TIMEOUT_MS = 100_000;

export const sleep = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs));

export const waitForever = () => new Promise<never>(() => undefined);

let skippedMs = 0;

/** Moves the virtual date without firing a timer, as when a phone sleeps. */
export function skipTime(durationMs: number): void {
  skippedMs += durationMs;
}

/**
 * Makes the clock jump to the next timer whenever nothing else can run. Returns the undo. Vitest's
 * fake timers scan every timer at each step, which took a fifth of the model's run time.
 */
export function startVirtualTime() {
  const { now } = Date;
  // Sorted with the next timer last.
  const timers: { dueMs: number; callback?: () => void }[] = [];
  let elapsedMs = 0;
  skippedMs = 0;

  Date.now = () => VIRTUAL_START_TIME + elapsedMs + skippedMs;
  vi.stubGlobal('setTimeout', (callback, delayMs = 0) => {
    const timer = { dueMs: elapsedMs + Math.ceil(delayMs), callback };
    timers.splice(timers.findLastIndex(({ dueMs }) => dueMs > timer.dueMs) + 1, 0, timer);
    return timer;
  });
  vi.stubGlobal('clearTimeout', (timer) => timer && (timer.callback = undefined));

  const runNextTimer = () => {
    immediate = setImmediate(runNextTimer);
    const timer = timers.pop();
    if (!timer?.callback) return;
    elapsedMs = timer.dueMs;
    timer.callback();
  };
  let immediate = setImmediate(runNextTimer);

  return () => {
    clearImmediate(immediate);
    vi.unstubAllGlobals();
    Date.now = now;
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
