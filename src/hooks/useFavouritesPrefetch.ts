import { useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';
import { MINUTE_MS } from '@/domain/time';
import { useFavouriteSiteIds } from '@/stores/favouritesStore';
import { prefetchSites } from '@/sync/prefetchSites';

import { useIsForeground } from './useIsForeground';
import { useIsOffline, useSitesById } from './useLaunchData';

/** Leaves the first frames and the connection to the map and the launch data. */
const START_DELAY_MS = 1500;
const REPEAT_INTERVAL_MS = 15 * MINUTE_MS;

/** Keeps the favourites' offline data current while the app is open and online. */
export function useFavouritesPrefetch(): void {
  const { siteApi } = useServices();
  const favouriteSiteIds = useFavouriteSiteIds();
  const sitesById = useSitesById();
  const isForeground = useIsForeground();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (!isForeground || isOffline) return;
    const sites = favouriteSiteIds.flatMap((id) => sitesById.get(id) ?? []);
    const controller = new AbortController();
    const startPrefetch = () => void prefetchSites(siteApi, sites, controller.signal);
    const timer = setTimeout(startPrefetch, START_DELAY_MS);
    const interval = setInterval(startPrefetch, REPEAT_INTERVAL_MS);
    return () => {
      controller.abort();
      clearTimeout(timer);
      clearInterval(interval);
    };
  }, [siteApi, favouriteSiteIds, sitesById, isForeground, isOffline]);
}
