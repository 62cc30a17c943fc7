interface ThrottledTask {
  /** Runs the task after the delay, unless a run is already scheduled. */
  schedule(): void;
  /** Cancels the scheduled run and ignores later calls to `schedule`. */
  dispose(): void;
}

export function createThrottledTask(task: () => void, getDelayMs: () => number): ThrottledTask {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isDisposed = false;
  return {
    schedule() {
      if (isDisposed) return;
      timer ??= setTimeout(() => {
        timer = undefined;
        task();
      }, getDelayMs());
    },
    dispose() {
      isDisposed = true;
      clearTimeout(timer);
    },
  };
}
