import { SECOND_MS } from '@sampan/domain/time/durations';

import type { EmulatorAdmin } from './emulatorAdmin';

const TICK_INTERVAL_MS = 15 * SECOND_MS;

/** Replaces Cloud Scheduler. As there, a slow run can overlap the next. */
export function startJobTicker(admin: EmulatorAdmin): void {
  setInterval(() => {
    admin
      .runScheduledJobs()
      .catch((error: unknown) => console.error(`Scheduled jobs failed: ${String(error)}`));
  }, TICK_INTERVAL_MS);
}
