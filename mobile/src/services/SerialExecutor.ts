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
