import type { KeyValueStorage, RemoteStore } from '@sampan/mobile/src/services/sync/ports';

import { sleep, waitForever } from './time';

const STORAGE_WRITE_MS = 3;

/** One run of the app. Once it is killed, nothing that it does reaches storage or the server. */
export class AppProcess {
  isKilled = false;
  /** The process is killed instead of making the storage write that follows this many more. */
  remainingWriteCount = Infinity;
  readonly killed: Promise<void>;
  private onKilled: () => void;

  constructor() {
    this.killed = new Promise((resolve) => (this.onKilled = resolve));
  }

  kill(): void {
    this.isKilled = true;
    this.onKilled();
  }

  wrapStorage(storage: KeyValueStorage): KeyValueStorage {
    return {
      listKeys: storage.listKeys,
      getItems: (keys) => storage.getItems(keys),
      setItem: (key, value) => this.runWrite(() => storage.setItem(key, value)),
      // On iOS, removing several keys is not atomic.
      removeItems: async (keys) => {
        for (const key of keys) await this.runWrite(() => storage.removeItems([key]));
      },
    };
  }

  wrapRemote(remote: RemoteStore): RemoteStore {
    return {
      ...remote,
      commitWrites: (writes) => (this.isKilled ? waitForever() : remote.commitWrites(writes)),
      submitEdit: (edit) => (this.isKilled ? waitForever() : remote.submitEdit(edit)),
    };
  }

  private async runWrite(write: () => Promise<void>): Promise<void> {
    await sleep(STORAGE_WRITE_MS);
    if (this.remainingWriteCount === 0) this.kill();
    this.remainingWriteCount -= 1;
    return this.isKilled ? waitForever() : write();
  }
}
