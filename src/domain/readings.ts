import type { Measure, Reading } from '@/api/types';

import { HOUR_MS } from './time';

export const STALE_AGE_MS = 3 * HOUR_MS;
/** Data older than this supports no verdict. */
export const EXPIRY_AGE_MS = 6 * HOUR_MS;

export const DISPLAY_DECIMALS: Record<Measure, number> = { LEVEL: 2, FLOW: 1 };

function getReadingAge(reading: Reading, now: number): number {
  return now - Date.parse(reading.observedAt);
}

export function isReadingStale(reading: Reading, now: number): boolean {
  return getReadingAge(reading, now) > STALE_AGE_MS;
}

export function isReadingExpired(reading: Reading, now: number): boolean {
  return getReadingAge(reading, now) > EXPIRY_AGE_MS;
}

export function roundsToZero(value: number, decimalCount: number): boolean {
  return Number(value.toFixed(decimalCount)) === 0;
}
