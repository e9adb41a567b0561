import { Image } from 'expo-image';

import type { SiteApi } from '@/api/siteApi';
import type { Site } from '@/api/types';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { weatherCache, weekHistoryCache } from '@/stores/siteCache/siteCaches';
import { waitForDuration } from '@/utils/waitForDuration';

const HISTORY_MAX_AGE_MS = 30 * MINUTE_MS;
const WEATHER_MAX_AGE_MS = 3 * HOUR_MS;
const REQUEST_INTERVAL_MS = 200;

/** Media URLs are immutable, and a prefetch decodes the image even when it is already on disk. */
const prefetchedImageUrls = new Set<string>();

/**
 * Stores what `sites` need offline: seven days of readings, the weather and the access plan.
 * Sends one request at a time, skips recent entries, and stops when the API is unreachable.
 */
export async function prefetchSites(
  siteApi: SiteApi,
  sites: readonly Site[],
  signal?: AbortSignal,
): Promise<void> {
  const gaugeIds = [...new Set(sites.flatMap((site) => site.gaugeIds))];
  const entries = [
    ...gaugeIds.map((id) => ({ cache: weekHistoryCache, id, maxAgeMs: HISTORY_MAX_AGE_MS })),
    ...sites.map(({ id }) => ({ cache: weatherCache, id, maxAgeMs: WEATHER_MAX_AGE_MS })),
  ];
  for (const { cache, id, maxAgeMs } of entries) {
    if (signal?.aborted) return;
    if (!(await cache.refreshEntry(siteApi, id, maxAgeMs))) continue;
    const { error } = cache.getEntry(id);
    if (error === 'UNREACHABLE') return;
    // Weather entries come last, and a server without weather refuses all of them.
    if (error === 'FEATURE_DISABLED') break;
    await waitForDuration(REQUEST_INTERVAL_MS);
  }

  for (const { accessPlanUrl } of sites) {
    if (signal?.aborted) return;
    if (accessPlanUrl === null || prefetchedImageUrls.has(accessPlanUrl)) continue;
    if (await Image.prefetch(accessPlanUrl, 'disk')) prefetchedImageUrls.add(accessPlanUrl);
  }
}
