import type * as z from 'zod';

import type { KeyValueStorage } from './ports';

/** Starts the key of a local value that copies server data. It is removed with the stored replica. */
export const CACHE_KEY_PREFIX = 'cache/';

export function getUserKeyPrefix(userId: string, area: 'replica' | 'queue' | 'local'): string {
  return `user/${userId}/${area}/`;
}

/** Returns undefined when `text` is missing, is not JSON or does not match `schema`. */
export function parseStoredJson<Value>(
  text: string | null | undefined,
  schema: z.ZodType<Value>,
): Value | undefined {
  if (!text) return undefined;
  try {
    return schema.safeParse(JSON.parse(text)).data;
  } catch (error) {
    if (error instanceof SyntaxError) return undefined;
    throw error;
  }
}

export async function readStoredJson<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | undefined> {
  const [text] = await storage.getItems([key]);
  return parseStoredJson(text, schema);
}

/** Every value whose key starts with `prefix`, by the rest of its key. */
export async function readByPrefix(
  storage: KeyValueStorage,
  prefix: string,
): Promise<Map<string, string>> {
  const keys = await storage.listKeys(prefix);
  const values = await storage.getItems(keys);
  return new Map(keys.map((key, index) => [key.slice(prefix.length), values[index] ?? '']));
}
