import { least, pairs } from 'd3-array';

import type { Band } from '@/api/types';

import { findBand } from './rating';

/** An interval of the value axis. An open end is infinite, and `band` is null in a gap. */
export interface ValueInterval {
  min: number;
  max: number;
  band: Band | null;
}

export interface LimitMargin {
  limit: number;
  distance: number;
  isBelowLimit: boolean;
}

/** Returns the distinct bounds of `bands`, in ascending order. */
export function listBounds(bands: readonly Band[]): number[] {
  const bounds = bands.flatMap(({ min, max }) => [min, max]).filter((bound) => bound !== null);
  return [...new Set(bounds)].sort((first, second) => first - second);
}

export function containsValue({ min, max }: ValueInterval, value: number | null): boolean {
  return value !== null && min <= value && value < max;
}

/**
 * Returns the bands and the gaps between them, in ascending order. The unrated interval below or
 * above all bands is included only when it contains `value`.
 */
export function listIntervals(bands: readonly Band[], value: number | null): ValueInterval[] {
  return pairs([-Infinity, ...listBounds(bands), Infinity])
    .map(([min, max]) => ({ min, max, band: findBand(bands, min) }))
    .filter(
      (interval) =>
        interval.band !== null ||
        Number.isFinite(interval.max - interval.min) ||
        containsValue(interval, value),
    );
}

/** Returns the margin from `value` to the nearest bound, or null if `bands` have no bound. */
export function computeLimitMargin(bands: readonly Band[], value: number): LimitMargin | null {
  const limit = least(listBounds(bands), (bound) => Math.abs(bound - value));
  if (limit === undefined) return null;
  return { limit, distance: Math.abs(limit - value), isBelowLimit: value < limit };
}
