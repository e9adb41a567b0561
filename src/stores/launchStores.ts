import { z } from 'zod';

import { LAUNCH_ITEM_SCHEMAS, type LaunchItems, type LaunchResource } from '@/api/launchSchemas';

import { createPersistedStore, type PersistedStore } from './createPersistedStore';

export interface CachedList<Item> {
  items: Item[];
  etag: string | null;
  /** When the server last sent or confirmed `items`; null if it never did. */
  fetchedAt: number | null;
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
