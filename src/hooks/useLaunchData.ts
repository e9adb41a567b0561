import { index, min } from 'd3-array';
import { memoizeOne } from 'memoize-one';
import { useStore } from 'zustand';

import type { LaunchItems, LaunchResource } from '@/api/launchSchemas';
import type { Site } from '@/api/types';
import { selectIsOffline, useConnectionStore } from '@/stores/connectionStore';
import {
  launchStores,
  selectConfirmedAt,
  useConfirmationStore,
  type CachedList,
} from '@/stores/launchStores';

/** `ready` as soon as a list is cached, whatever later refreshes do. */
export type LoadStatus = 'loading' | 'failed' | 'ready';

const indexSites = memoizeOne((sites: Site[]) => index(sites, ({ id }) => id));

export function useLaunchItems<Name extends LaunchResource>(name: Name): LaunchItems[Name][] {
  return useStore(launchStores[name], (list: CachedList<LaunchItems[Name]>) => list.items);
}

/** Returns when the server last sent or confirmed the cached list; null if it never did. */
export function useConfirmedAt(name: LaunchResource): number | null {
  const confirmation = useConfirmationStore((confirmations) => confirmations[name]);
  return useStore(launchStores[name], (list) => selectConfirmedAt(list, confirmation));
}

export function useLoadStatus(name: LaunchResource): LoadStatus {
  const isCached = useStore(launchStores[name], ({ fetchedAt }) => fetchedAt !== null);
  const hasFailed = useConnectionStore(({ failedResources }) => failedResources.includes(name));
  if (isCached) return 'ready';
  return hasFailed ? 'failed' : 'loading';
}

export function useSitesById(): ReadonlyMap<string, Site> {
  return indexSites(useLaunchItems('sites'));
}

/** Returns the confirmation time of the oldest cached list that ratings depend on. */
export function useLastSyncAt(): number | null {
  const fetchTimes = [
    useConfirmedAt('sites'),
    useConfirmedAt('thresholds'),
    useConfirmedAt('latestReadings'),
    useConfirmedAt('alerts'),
  ];
  return min(fetchTimes, (time) => time) ?? null;
}

export function useIsOffline(): boolean {
  return useConnectionStore(selectIsOffline);
}
