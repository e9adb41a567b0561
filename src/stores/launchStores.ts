import { z } from 'zod';

import { LAUNCH_ITEM_SCHEMAS, type LaunchItems, type LaunchResource } from '@/api/launchSchemas';

import { createPersistedStore, type PersistedStore } from './createPersistedStore';

export interface CachedList<Item> {
  items: Item[];
  etag: string | null;
  /** When the server sent `items`; null if it never did. For their age, see `getConfirmedAt`. */
  fetchedAt: number | null;
}

/** States that the server's list had `etag` at `confirmedAt`. */
interface Confirmation {
  etag: string | null;
  confirmedAt: number;
}

type LaunchStores = { [Name in LaunchResource]: PersistedStore<CachedList<LaunchItems[Name]>> };

function createLaunchStore<Name extends LaunchResource>(
  name: Name,
): PersistedStore<CachedList<LaunchItems[Name]>> {
  return createPersistedStore<CachedList<LaunchItems[Name]>>({
    name: `cache.${name}`,
    version: 1,
    schema: z.object({
      items: z.array(LAUNCH_ITEM_SCHEMAS[name]),
      etag: z.string().nullable(),
      fetchedAt: z.number().nullable(),
    }),
    initialState: { items: [], etag: null, fetchedAt: null },
    isCache: true,
  });
}

export const launchStores: LaunchStores = {
  alerts: createLaunchStore('alerts'),
  latestReadings: createLaunchStore('latestReadings'),
  sites: createLaunchStore('sites'),
  thresholds: createLaunchStore('thresholds'),
  gauges: createLaunchStore('gauges'),
  activities: createLaunchStore('activities'),
  organisations: createLaunchStore('organisations'),
};

export const LAUNCH_RESOURCES = Object.keys(launchStores) as LaunchResource[];

/** By resource name. It has its own key, so that a 304 does not serialise a whole list again. */
export const useConfirmationStore = createPersistedStore<Partial<Record<string, Confirmation>>>({
  name: 'cache.confirmations',
  version: 1,
  schema: z.record(z.string(), z.object({ etag: z.string().nullable(), confirmedAt: z.number() })),
  initialState: {},
  isCache: true,
});

export function hasEtag(list: CachedList<unknown>, etag: string | null): boolean {
  return etag !== null && etag === list.etag;
}

export function selectConfirmedAt(
  list: CachedList<unknown>,
  confirmation: Confirmation | undefined,
): number | null {
  if (list.fetchedAt === null) return null;
  // After a failed write, the stored list is older than the one that was confirmed.
  return confirmation && hasEtag(list, confirmation.etag)
    ? confirmation.confirmedAt
    : list.fetchedAt;
}

/** Returns when the server last sent or confirmed the cached list; null if it never did. */
export function getConfirmedAt(name: LaunchResource): number | null {
  return selectConfirmedAt(launchStores[name].getState(), useConfirmationStore.getState()[name]);
}
