import type { AxiosInstance } from 'axios';
import { z } from 'zod';

import { readingSchema, timestampSchema } from './launchSchemas';
import type { Measure, Reading, WeatherSnapshot, Webcam } from './types';

export interface ReadingsQuery {
  gaugeId: string;
  /** Both measures when omitted. */
  measure?: Measure;
  /** Inclusive bounds in epoch milliseconds, at most 30 days apart. */
  startTime: number;
  endTime: number;
}

/** Each call rejects on a network error, a timeout, an error status or a body of another shape. */
export interface SiteApi {
  /** Resolves with the readings in ascending time order. */
  fetchReadings(query: ReadingsQuery): Promise<Reading[]>;
  fetchWeather(siteId: string): Promise<WeatherSnapshot>;
  fetchWebcam(webcamId: string): Promise<Webcam>;
}

const readingsSchema = z.array(readingSchema);

const weatherConditionSchema = z.enum([
  'CLEAR',
  'PARTLY_CLOUDY',
  'CLOUDY',
  'FOG',
  'DRIZZLE',
  'RAIN',
  'FREEZING_RAIN',
  'SHOWERS',
  'SNOW',
  'THUNDERSTORM',
  'UNKNOWN',
]);

export const weatherSchema: z.ZodType<WeatherSnapshot> = z.object({
  siteId: z.string(),
  fetchedAt: timestampSchema,
  tempC: z.number().nullable(),
  condition: weatherConditionSchema,
  windKmh: z.number().nullable(),
  precipMm: z.number().nullable(),
  daily: z.array(
    z.object({
      date: z.iso.date(),
      minC: z.number().nullable(),
      maxC: z.number().nullable(),
      condition: weatherConditionSchema,
      precipMm: z.number().nullable(),
    }),
  ),
});

export const webcamSchema: z.ZodType<Webcam> = z.object({
  id: z.string(),
  siteId: z.string(),
  imageUrl: z.string(),
  capturedAt: timestampSchema,
});

export function createSiteApi(httpClient: AxiosInstance): SiteApi {
  return {
    async fetchReadings({ gaugeId, measure, startTime, endTime }) {
      const from = new Date(startTime).toISOString();
      const to = new Date(endTime).toISOString();
      const params = { gaugeId, measure, from, to };
      const { data } = await httpClient.get<unknown>('/readings', { params });
      return readingsSchema.parse(data);
    },
    async fetchWeather(siteId) {
      const { data } = await httpClient.get<unknown>('/weather', { params: { siteId } });
      return weatherSchema.parse(data);
    },
    async fetchWebcam(webcamId) {
      const { data } = await httpClient.get<unknown>(`/webcams/${webcamId}`);
      return webcamSchema.parse(data);
    },
  };
}
