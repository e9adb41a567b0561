import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { MAX_TOTAL_LENGTH, readEntry, writeEntry } from '../lruStorage';

/** The storage holds two of these, and not three. */
const LARGE_TEXT = 'x'.repeat(MAX_TOTAL_LENGTH * 0.4);

async function writeLargeEntries(...names: string[]) {
  await Promise.all(names.map((name) => writeEntry(name, z.string(), LARGE_TEXT)));
}

async function listStoredNames() {
  const keys = await AsyncStorage.getAllKeys();
  return keys.flatMap((key) => key.split('limni.siteCache.')[1] ?? []);
}

it('evicts the least recently written entry', async () => {
  await writeLargeEntries('first', 'second', 'third');

  expect(await listStoredNames()).toEqual(['second', 'third']);
});

it('counts a read as a use', async () => {
  await writeLargeEntries('first', 'second');

  await readEntry('first', z.string());
  await writeLargeEntries('third');

  expect(await listStoredNames()).toEqual(['first', 'third']);
});

it('never evicts a key outside the site cache', async () => {
  await AsyncStorage.setItem('limni.favourites', '{}');

  await writeLargeEntries('first', 'second', 'third');

  expect(await AsyncStorage.getItem('limni.favourites')).toBe('{}');
});

it.each(['{"trunc', '42'])('drops the corrupt entry %s', async (json) => {
  await AsyncStorage.setItem('limni.siteCache.first', json);

  expect(await readEntry('first', z.string())).toBeNull();
  expect(await listStoredNames()).toEqual([]);
});

it('evicts the entries of a corrupt index at the next write', async () => {
  await writeLargeEntries('first');
  await AsyncStorage.setItem('limni.siteCacheIndex', '[{');

  await writeLargeEntries('second');

  expect(await listStoredNames()).toEqual(['second']);
});

it('keeps writing after a failed write', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));

  await writeLargeEntries('first', 'second');

  expect(await listStoredNames()).toEqual(['second']);
});
