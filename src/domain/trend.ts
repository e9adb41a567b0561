import type { LatestReading } from '@/api/types';

import { DISPLAY_DECIMALS, isReadingStale, roundsToZero } from './readings';

export type TrendDirection = 'RISING' | 'STEADY' | 'FALLING';

export interface Trend {
  direction: TrendDirection;
  /** In the reading's unit per hour. */
  hourlyChange: number;
}

const FAST_LEVEL_GAIN_M = 0.1;
const FAST_FLOW_GAIN_M3S = 1;
const FAST_FLOW_GAIN_RATIO = 0.25;
/** Absorbs floating-point error: 0.6 - 0.5 is slightly below 0.1. */
const EPSILON = 1e-9;

/** Returns null for a stale reading, or one with no earlier reading to compare with. */
export function getTrend(reading: LatestReading, now: number): Trend | null {
  const { hourlyChange } = reading;
  if (hourlyChange === null || isReadingStale(reading, now)) return null;
  if (roundsToZero(hourlyChange, DISPLAY_DECIMALS[reading.measure])) {
    return { direction: 'STEADY', hourlyChange };
  }
  return { direction: hourlyChange > 0 ? 'RISING' : 'FALLING', hourlyChange };
}

export function isRisingFast(reading: LatestReading, now: number): boolean {
  const { hourlyChange } = reading;
  if (hourlyChange === null) return false;
  const previousValue = reading.value - hourlyChange;
  const minimumGain =
    reading.measure === 'LEVEL'
      ? FAST_LEVEL_GAIN_M
      : Math.max(FAST_FLOW_GAIN_M3S, previousValue * FAST_FLOW_GAIN_RATIO);
  return hourlyChange >= minimumGain - EPSILON && !isReadingStale(reading, now);
}
