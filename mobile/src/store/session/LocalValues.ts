import type * as z from 'zod';
import { createStore } from 'zustand';

import { reportError } from '../../services/reportError';
import type { KeyValueStorage } from '../../services/sync/ports';
import { getUserKeyPrefix, parseStoredJson, readByPrefix } from '../../services/sync/storedJson';
import { SerialExecutor } from '../../services/SerialExecutor';

/** One person's small device-only values, such as form drafts. Reads are synchronous after `load`. */
export class LocalValues {
  readonly store = createStore<Record<string, string | undefined>>(() => ({}));
  private readonly executor = new SerialExecutor();
  private readonly keyPrefix: string;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
  ) {
    this.keyPrefix = getUserKeyPrefix(userId, 'local');
  }

  async load(): Promise<void> {
    this.store.setState(Object.fromEntries(await readByPrefix(this.storage, this.keyPrefix)));
  }

  getValue<Value>(key: string, schema: z.ZodType<Value>): Value | undefined {
    return parseStoredJson(this.store.getState()[key], schema);
  }

  /** Undefined removes the value. A storage failure is logged, and the value stays in memory. */
  setValue(key: string, value: unknown): void {
    const text = value === undefined ? undefined : JSON.stringify(value);
    if (text === this.store.getState()[key]) return;
    this.store.setState({ [key]: text });

    const storageKey = this.keyPrefix + key;
    this.executor
      .run(() =>
        text ? this.storage.setItem(storageKey, text) : this.storage.removeItems([storageKey]),
      )
      .catch((error: unknown) => reportError(`store the local value ${key}`, error));
  }

  waitForWrites(): Promise<void> {
    return this.executor.run(() => Promise.resolve());
  }
}
