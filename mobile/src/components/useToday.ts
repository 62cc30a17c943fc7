import { MINUTE_MS } from '@sampan/domain/time/durations';
import { toCalendarDate, type CalendarDate } from '@sampan/domain/time/hongKongTime';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** Notifies at each full minute, and on return to the foreground, where timers were suspended. */
function subscribeToClock(onTick: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const scheduleTick = () => {
    timer = setTimeout(
      () => {
        scheduleTick();
        onTick();
      },
      MINUTE_MS - (Date.now() % MINUTE_MS),
    );
  };
  scheduleTick();
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** The current date in Hong Kong. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(subscribeToClock, () => toCalendarDate(Date.now()));
}

/** The instant at which the current minute began. */
export function useCurrentMinute(): number {
  return useSyncExternalStore(
    subscribeToClock,
    () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS,
  );
}
