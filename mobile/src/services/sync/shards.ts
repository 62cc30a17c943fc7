import {
  parseStoredRecord,
  type CollectionName,
  type StoredRecord,
} from '@sampan/domain/records/collections';
import type { DocumentData } from '@sampan/domain/records/documentCodec';

/** In UTF-16 code units of at most three UTF-8 bytes each, so a shard stays under 500 KB. */
const MAX_SHARD_LENGTH = 160_000;

/** FNV-1a with a final fold. Part of the stored format: changing it needs a new format version. */
function getShardIndex(id: string, shardCount: number): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < id.length; index += 1) {
    hash = Math.imul(hash ^ id.charCodeAt(index), 0x01000193);
  }
  return ((hash ^ (hash >>> 16)) >>> 0) % shardCount;
}

interface ShardUpdate {
  shardCount: number;
  textByIndex: Map<number, string>;
}

function serializeShards(
  records: readonly StoredRecord[],
  shardCount: number,
  indexes: Iterable<number>,
): ShardUpdate {
  const recordsByIndex = new Map([...indexes].map((index) => [index, [] as StoredRecord[]]));
  for (const record of records) {
    recordsByIndex.get(getShardIndex(record.id, shardCount))?.push(record);
  }

  const textByIndex = new Map<number, string>();
  for (const [index, shardRecords] of recordsByIndex) {
    const text = JSON.stringify(shardRecords);
    if (text.length > MAX_SHARD_LENGTH && shardRecords.length > 1) {
      const growthFactor = Math.ceil((1.5 * text.length) / MAX_SHARD_LENGTH);
      return serializeAllShards(records, shardCount * growthFactor);
    }
    textByIndex.set(index, text);
  }
  return { shardCount, textByIndex };
}

export function serializeAllShards(
  records: readonly StoredRecord[],
  shardCount: number,
): ShardUpdate {
  return serializeShards(records, shardCount, Array(shardCount).keys());
}

/** Serializes the shards that hold `changedIds`, or all of them when `shardCount` has to grow. */
export function serializeChangedShards(
  records: readonly StoredRecord[],
  shardCount: number,
  changedIds: readonly string[],
): ShardUpdate {
  const indexes = new Set(changedIds.map((id) => getShardIndex(id, shardCount)));
  return serializeShards(records, shardCount, indexes);
}

/** Throws when the shard is missing or corrupt. */
export function parseShard(collection: CollectionName, text: string | null): StoredRecord[] {
  if (text === null) throw new Error(`A shard of ${collection} is missing`);
  return (JSON.parse(text) as DocumentData[]).map((data) => parseStoredRecord(collection, data));
}
