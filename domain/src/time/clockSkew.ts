import { MINUTE_MS } from './durations';

/** Mirrored by `isRecent` and `isNotFuture` in firestore.rules. */
export const CLOCK_SKEW_TOLERANCE_MS = MINUTE_MS;

export function isInFuture(instant: number, now: number): boolean {
  return instant > now + CLOCK_SKEW_TOLERANCE_MS;
}

/** Moves an instant from a fast device clock back to `now`. */
export function clampToPresent(instant: number, now: number): number {
  return isInFuture(instant, now) ? now : instant;
}

/** Unlike `clampToPresent`, this never reverses the order of two instants from one fast clock. */
export function clampToTolerance(instant: number, now: number): number {
  return Math.min(instant, now + CLOCK_SKEW_TOLERANCE_MS);
}
