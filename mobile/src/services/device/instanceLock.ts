export interface InstanceLockRequest {
  /** Asks the current holder to release the lock, instead of giving up. */
  takeOver: boolean;
  /** Stops all use of storage. The lock is released when it resolves. */
  onReleaseRequested: () => Promise<void>;
}

/** Resolves to whether this instance may use storage. A phone only ever runs one instance. */
export function acquireInstanceLock(_request: InstanceLockRequest): Promise<boolean> {
  return Promise.resolve(true);
}
