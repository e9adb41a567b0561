import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

/** Android's AsyncStorage holds 6 MB in all, which the launch data and the settings share. */
export const MAX_TOTAL_LENGTH = 2_500_000;

const KEY_PREFIX = 'limni.siteCache.';
const INDEX_KEY = 'limni.siteCacheIndex';

/** Most recently used first. `length` counts characters; the entries are ASCII JSON. */
const indexSchema = z.array(z.object({ key: z.string(), length: z.number() }));
type IndexItem = z.infer<typeof indexSchema>[number];

let lastUpdate = Promise.resolve();

/** Returns null for a missing entry, and for a corrupt one, which it removes. */
export async function readEntry<Value>(
  name: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const key = KEY_PREFIX + name;
  try {
    const json = await AsyncStorage.getItem(key);
    if (json === null) return null;
    const value = schema.parse(JSON.parse(json));
    void enqueueUpdate(() => recordUse({ key, length: json.length }));
    return value;
  } catch {
    await enqueueUpdate(() => AsyncStorage.removeItem(key));
    return null;
  }
}

/** Stores `value`, after evicting the least recently used entries that no longer fit. */
export function writeEntry<Value>(
  name: string,
  schema: z.ZodType<Value>,
  value: Value,
): Promise<void> {
  const key = KEY_PREFIX + name;
  return enqueueUpdate(async () => {
    const json = JSON.stringify(schema.encode(value));
    const index = await recordUse({ key, length: json.length });
    await removeUnindexedEntries(index);
    await AsyncStorage.setItem(key, json);
  });
}

/**
 * Runs updates one at a time, because each one reads and then rewrites the index.
 * A failure is ignored: the data stays in memory, and the server can send it again.
 */
function enqueueUpdate(update: () => Promise<unknown>): Promise<void> {
  lastUpdate = lastUpdate.then(async () => {
    await Promise.allSettled([update()]);
  });
  return lastUpdate;
}

/** Moves `usedItem` to the front of the index, and truncates the index to the size limit. */
async function recordUse(usedItem: IndexItem): Promise<IndexItem[]> {
  const otherItems = (await readIndex()).filter(({ key }) => key !== usedItem.key);
  const index: IndexItem[] = [];
  let totalLength = 0;
  for (const item of [usedItem, ...otherItems]) {
    totalLength += item.length;
    if (totalLength > MAX_TOTAL_LENGTH) break;
    index.push(item);
  }
  await AsyncStorage.setItem(INDEX_KEY, JSON.stringify(index));
  return index;
}

/** A corrupt index counts as empty, so the next write evicts every other entry. */
async function readIndex(): Promise<IndexItem[]> {
  const json = await AsyncStorage.getItem(INDEX_KEY);
  try {
    return indexSchema.parse(JSON.parse(json ?? '[]'));
  } catch {
    return [];
  }
}

async function removeUnindexedEntries(index: IndexItem[]): Promise<void> {
  const indexedKeys = new Set(index.map(({ key }) => key));
  const storedKeys = await AsyncStorage.getAllKeys();
  const evictedKeys = storedKeys.filter(
    (key) => key.startsWith(KEY_PREFIX) && !indexedKeys.has(key),
  );
  await Promise.all(evictedKeys.map((key) => AsyncStorage.removeItem(key)));
}
