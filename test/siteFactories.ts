import { AxiosError } from 'axios';

import type { DailyForecast, ErrorCode, Measure, WeatherSnapshot, Webcam } from '@/api/types';
import type { HistoryPoint } from '@/domain/history';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';

import { buildReading, buildTimestamp, NOW } from './factories';

const READING_INTERVAL_MS = 5 * MINUTE_MS;

export function buildPoint(hourOffset: number, value = 12): HistoryPoint {
  return { time: NOW + hourOffset * HOUR_MS, value };
}

/** Returns `dayCount` days of 5-minute points up to `NOW`: a daily wave of 8 to 17, with noise. */
export function buildPointSeries(dayCount: number): HistoryPoint[] {
  const pointCount = (dayCount * DAY_MS) / READING_INTERVAL_MS;
  return Array.from({ length: pointCount }, (_, index) => {
    const time = NOW - (pointCount - 1 - index) * READING_INTERVAL_MS;
    const value = 12.5 + 4 * Math.sin((2 * Math.PI * time) / DAY_MS) + 0.3 * Math.sin(index ** 2);
    return { time, value: Number(value.toFixed(3)) };
  });
}

export function buildReadings(points: HistoryPoint[], measure: Measure = 'FLOW') {
  return points.map(({ time, value }) =>
    buildReading({ measure, value, observedAt: new Date(time).toISOString() }),
  );
}

export function buildForecast(overrides: Partial<DailyForecast> = {}): DailyForecast {
  return { date: '2027-06-05', minC: 11, maxC: 24, condition: 'CLEAR', precipMm: 0, ...overrides };
}

export function buildWeather(overrides: Partial<WeatherSnapshot> = {}): WeatherSnapshot {
  return {
    siteId: 'site-1',
    fetchedAt: buildTimestamp(-0.25),
    tempC: 18.4,
    condition: 'PARTLY_CLOUDY',
    windKmh: 12,
    precipMm: 0.2,
    daily: [
      buildForecast(),
      buildForecast({ date: '2027-06-06', minC: 13, maxC: 19, condition: 'RAIN', precipMm: 8.5 }),
      buildForecast({ date: '2027-06-07', minC: 9, maxC: 21, condition: 'CLOUDY' }),
    ],
    ...overrides,
  };
}

export function buildWebcam(overrides: Partial<Webcam> = {}): Webcam {
  return {
    id: 'webcam-1',
    siteId: 'site-1',
    imageUrl: 'https://limni.example.org/media/webcam.jpg',
    capturedAt: buildTimestamp(-0.1),
    ...overrides,
  };
}

/** Returns the rejection of an API call whose response has the error `code`. */
export function buildApiError(code: ErrorCode): AxiosError {
  return Object.assign(new AxiosError(code), { response: { data: { code, message: code } } });
}
