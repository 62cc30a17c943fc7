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
