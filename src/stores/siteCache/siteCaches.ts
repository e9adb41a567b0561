import { weatherSchema, webcamSchema } from '@/api/siteApi';
import type { Measure } from '@/api/types';
import { PERIOD_DURATIONS_MS } from '@/domain/history';

import { createResourceCache, type ResourceCache } from './createResourceCache';
import { fetchGaugeHistory, gaugeHistorySchema, type GaugeHistory } from './gaugeHistory';

/** Seven days of both measures, by gauge id. */
export const weekHistoryCache = createResourceCache<GaugeHistory>({
  storage: { name: 'readings.v1', schema: gaugeHistorySchema },
  fetchData: (siteApi, gaugeId, cached) =>
    fetchGaugeHistory(siteApi, { gaugeId, durationMs: PERIOD_DURATIONS_MS['7d'] }, cached),
});

/** Thirty days of one measure, by gauge id, in memory only. */
export const monthHistoryCaches: Record<Measure, ResourceCache<GaugeHistory>> = {
  LEVEL: createMonthHistoryCache('LEVEL'),
  FLOW: createMonthHistoryCache('FLOW'),
};

/** By site id. */
export const weatherCache = createResourceCache({
  storage: { name: 'weather.v1', schema: weatherSchema },
  fetchData: (siteApi, siteId) => siteApi.fetchWeather(siteId),
});

/** By webcam id. */
export const webcamCache = createResourceCache({
  storage: { name: 'webcam.v1', schema: webcamSchema },
  fetchData: (siteApi, webcamId) => siteApi.fetchWebcam(webcamId),
});

function createMonthHistoryCache(measure: Measure): ResourceCache<GaugeHistory> {
  const durationMs = PERIOD_DURATIONS_MS['30d'];
  return createResourceCache<GaugeHistory>({
    fetchData: (siteApi, gaugeId, cached) =>
      fetchGaugeHistory(siteApi, { gaugeId, measure, durationMs }, cached),
  });
}
