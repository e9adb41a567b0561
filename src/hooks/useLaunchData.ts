import { index, min } from 'd3-array';
import { memoizeOne } from 'memoize-one';
import { useStore } from 'zustand';

import type { LaunchItems, LaunchResource } from '@/api/launchSchemas';
import type { Site } from '@/api/types';
import { selectIsOffline, useConnectionStore } from '@/stores/connectionStore';
import { launchStores, type CachedList } from '@/stores/launchStores';

/** `ready` as soon as a list is cached, whatever later refreshes do. */
export type LoadStatus = 'loading' | 'failed' | 'ready';

const indexSites = memoizeOne((sites: Site[]) => index(sites, ({ id }) => id));

export function useLaunchItems<Name extends LaunchResource>(name: Name): LaunchItems[Name][] {
  return useStore(launchStores[name], (list: CachedList<LaunchItems[Name]>) => list.items);
}

export function useFetchedAt(name: LaunchResource): number | null {
  return useStore(launchStores[name], (list) => list.fetchedAt);
}

export function useLoadStatus(name: LaunchResource): LoadStatus {
  const fetchedAt = useFetchedAt(name);
  const hasFailed = useConnectionStore(({ failedResources }) => failedResources.includes(name));
  if (fetchedAt !== null) return 'ready';
  return hasFailed ? 'failed' : 'loading';
}

export function useSitesById(): ReadonlyMap<string, Site> {
  return indexSites(useLaunchItems('sites'));
}

/** Returns the fetch time of the oldest cached list that ratings depend on. */
export function useLastSyncAt(): number | null {
  const fetchTimes = [
    useFetchedAt('sites'),
    useFetchedAt('thresholds'),
    useFetchedAt('latestReadings'),
    useFetchedAt('alerts'),
  ];
  return min(fetchTimes, (time) => time) ?? null;
}

export function useIsOffline(): boolean {
  return useConnectionStore(selectIsOffline);
}
