import type { Measure, Site } from '@/api/types';
import { findReading, getGaugeId } from '@/domain/assessment';
import {
  convertToPoint,
  PERIOD_DURATIONS_MS,
  slicePoints,
  upsertPoint,
  type HistoryPeriod,
  type HistoryPoint,
} from '@/domain/history';
import { MINUTE_MS } from '@/domain/time';
import type { GaugeHistory } from '@/stores/siteCache/gaugeHistory';
import { monthHistoryCaches, weekHistoryCache } from '@/stores/siteCache/siteCaches';

import { useConditionsIndex } from './useConditionsIndex';
import { useNow } from './useNow';
import { useCachedEntry, useSiteResource, type SiteResource } from './useSiteResource';

export interface SiteHistory extends SiteResource<HistoryPoint[]> {
  /** True while `data` holds only the cached seven days of a 30-day period. */
  isPartial: boolean;
}

const MAX_AGE_MS = 5 * MINUTE_MS;

/**
 * Returns the cached points of `period`, or null if the site has no cached history. It sends no
 * request, so every row of a list may call it: `useFavouritesPrefetch` fills the cache.
 */
export function useCachedSiteHistory(
  site: Site,
  measure: Measure,
  period: HistoryPeriod,
): HistoryPoint[] | null {
  const { data } = useCachedEntry(weekHistoryCache, getGaugeId(site, measure));
  return usePeriodPoints(data, site, measure, period);
}

/** Returns the points of `period`, and keeps them current while the screen is focused. */
export function useSiteHistory(site: Site, measure: Measure, period: HistoryPeriod): SiteHistory {
  const gaugeId = getGaugeId(site, measure);
  const cache = period === '30d' ? monthHistoryCaches[measure] : weekHistoryCache;
  const resource = useSiteResource(cache, gaugeId, MAX_AGE_MS);
  const weekEntry = useCachedEntry(weekHistoryCache, gaugeId);

  const isPartial = resource.data === null && weekEntry.data !== null;
  const { data: history, fetchedAt } = isPartial ? weekEntry : resource;
  const data = usePeriodPoints(history, site, measure, isPartial ? '7d' : period);
  return { ...resource, data, fetchedAt, isPartial };
}

/** Includes the latest reading, so that a chart ends on the value that the rating uses. */
function usePeriodPoints(
  history: GaugeHistory | null,
  site: Site,
  measure: Measure,
  period: HistoryPeriod,
): HistoryPoint[] | null {
  const now = useNow();
  const latestReading = findReading(site, measure, useConditionsIndex());
  if (history === null) return null;

  const points = latestReading
    ? upsertPoint(history[measure], convertToPoint(latestReading))
    : history[measure];
  return slicePoints(points, now - PERIOD_DURATIONS_MS[period]);
}
