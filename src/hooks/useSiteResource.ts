import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useServices } from '@/context/ServicesContext';
import {
  EMPTY_ENTRY,
  type ResourceCache,
  type ResourceEntry,
} from '@/stores/siteCache/createResourceCache';
import { hideSnackbar, showSnackbar } from '@/stores/snackbarStore';

import { useIsOffline } from './useLaunchData';
import { useNow } from './useNow';

export interface SiteResource<Data> extends Omit<ResourceEntry<Data>, 'pendingRequest'> {
  reloadData: () => Promise<void>;
}

const RETRY_SNACKBAR_ID = 'retrySiteResource';

/** Returns an entry from memory or device storage, and sends no request. */
export function useCachedEntry<Data>(
  cache: ResourceCache<Data>,
  id: string | null,
): ResourceEntry<Data> {
  useEffect(() => {
    if (id !== null) void cache.loadEntry(id);
  }, [cache, id]);

  return useStore(cache.store, (entries) => (id === null ? null : entries[id])) ?? EMPTY_ENTRY;
}

/**
 * Returns an entry and keeps it younger than `maxAgeMs` while the screen is focused; a null
 * `maxAgeMs` suspends those requests.
 * A failure shows the retry snackbar if there is cached data; otherwise the screen shows `error`.
 */
export function useSiteResource<Data>(
  cache: ResourceCache<Data>,
  id: string | null,
  maxAgeMs: number | null,
): SiteResource<Data> {
  const { t } = useTranslation();
  const { siteApi } = useServices();
  const { data, fetchedAt, error } = useCachedEntry(cache, id);
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const now = useNow();

  const reloadData = useCallback(async () => {
    if (id !== null) await cache.reloadEntry(siteApi, id);
  }, [cache, siteApi, id]);

  // `now` and `isOffline` run it again on each clock tick and when the connection returns.
  useEffect(() => {
    if (!isFocused || id === null || maxAgeMs === null) return;
    void cache.refreshEntry(siteApi, id, maxAgeMs);
  }, [cache, siteApi, id, maxAgeMs, isFocused, isOffline, now]);

  // Offline, the banner and the launch data's snackbar already report the failure.
  const shouldOfferRetry = isFocused && !isOffline && data !== null && error !== null;
  useEffect(() => {
    if (!shouldOfferRetry) return;
    showSnackbar({
      id: RETRY_SNACKBAR_ID,
      message: t('connection.siteRefreshFailed'),
      action: { label: t('common.retry'), onPress: reloadData },
    });
    return () => hideSnackbar(RETRY_SNACKBAR_ID);
  }, [shouldOfferRetry, reloadData, t]);

  return { data, fetchedAt, error, reloadData };
}
