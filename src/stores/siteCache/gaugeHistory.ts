import { z } from 'zod';

import type { SiteApi } from '@/api/siteApi';
import type { Measure } from '@/api/types';
import { convertToPoint, slicePoints, type HistoryPoint } from '@/domain/history';
import { DAY_MS, HOUR_MS } from '@/domain/time';

import { getCurrentTime } from '../clockStore';
import { pointsCodec } from './pointsCodec';

export const gaugeHistorySchema = z.object({
  LEVEL: pointsCodec,
  FLOW: pointsCodec,
  /** When the whole period was last requested. */
  fullyFetchedAt: z.number(),
});

export type GaugeHistory = z.infer<typeof gaugeHistorySchema>;

interface HistoryRequest {
  gaugeId: string;
  measure?: Measure;
  durationMs: number;
}

/** An incremental request starts this long before the newest cached point, to get corrections. */
const OVERLAP_MS = 3 * HOUR_MS;
/** Older corrections and late readings arrive with the next full request. */
const FULL_FETCH_INTERVAL_MS = DAY_MS;

/** Fetches the last `durationMs` of readings, or only the recent ones where `cached` allows it. */
export async function fetchGaugeHistory(
  siteApi: SiteApi,
  { gaugeId, measure, durationMs }: HistoryRequest,
  cached: GaugeHistory | null,
): Promise<GaugeHistory> {
  const endTime = getCurrentTime();
  const periodStartTime = endTime - durationMs;
  const base =
    cached && isExtendable(cached, endTime)
      ? cached
      : { LEVEL: [], FLOW: [], fullyFetchedAt: endTime };
  const startTime = Math.max(periodStartTime, getCompleteUntil(base) - OVERLAP_MS);

  const readings = await siteApi.fetchReadings({ gaugeId, measure, startTime, endTime });

  function mergePoints(mergedMeasure: Measure): HistoryPoint[] {
    const newReadings = readings.filter((reading) => reading.measure === mergedMeasure);
    const keptPoints = slicePoints(base[mergedMeasure], periodStartTime, startTime);
    return keptPoints.concat(newReadings.map(convertToPoint));
  }
  return { ...base, LEVEL: mergePoints('LEVEL'), FLOW: mergePoints('FLOW') };
}

function isExtendable({ fullyFetchedAt }: GaugeHistory, now: number): boolean {
  return fullyFetchedAt <= now && now - fullyFetchedAt < FULL_FETCH_INTERVAL_MS;
}

/** Returns the newest time of the measure that lags behind, or 0 for an empty history. */
function getCompleteUntil({ LEVEL, FLOW }: GaugeHistory): number {
  const newestTimes = [LEVEL, FLOW].flatMap((points) => points.at(-1)?.time ?? []);
  return newestTimes.length > 0 ? Math.min(...newestTimes) : 0;
}
