import type { ReadingsQuery } from '@/api/siteApi';
import type { Reading } from '@/api/types';

import { buildWeather, buildWebcam } from '../siteFactories';

/** Serves `readings` for every gauge, filtered by the query's measure and time range. */
export function createFakeSiteApi({
  readings = [] as Reading[],
  weather = buildWeather(),
  webcam = buildWebcam(),
} = {}) {
  return {
    fetchReadings: jest.fn(async ({ measure, startTime, endTime }: ReadingsQuery) =>
      readings
        .filter((reading) => measure === undefined || reading.measure === measure)
        .filter(({ observedAt }) => Date.parse(observedAt) >= startTime)
        .filter(({ observedAt }) => Date.parse(observedAt) <= endTime),
    ),
    fetchWeather: jest.fn(async () => weather),
    fetchWebcam: jest.fn(async () => webcam),
  };
}

export function createFailingSiteApi(error = new Error('Network Error')) {
  return {
    fetchReadings: jest.fn().mockRejectedValue(error),
    fetchWeather: jest.fn().mockRejectedValue(error),
    fetchWebcam: jest.fn().mockRejectedValue(error),
  };
}

/** No call ever settles. */
export function createStalledSiteApi() {
  const stallRequest = () => new Promise<never>(() => {});
  return { fetchReadings: stallRequest, fetchWeather: stallRequest, fetchWebcam: stallRequest };
}
