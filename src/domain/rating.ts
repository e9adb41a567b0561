import type { Alert, AlertType, Band, BandRating, Reading, Threshold } from '@/api/types';

import { isAlertActive } from './alerts';
import { EXPIRY_AGE_MS, isReadingExpired } from './readings';

export type Rating = BandRating | 'UNKNOWN';

export type UnknownReason =
  'NO_RECENT_DATA' | 'NO_THRESHOLD' | 'NO_MATCHING_BAND' | 'ALERTS_UNAVAILABLE';

/** `band` is the band that holds the reading, even where it does not decide the rating. */
export type RatingResult =
  | { rating: BandRating; reason: 'BAND'; band: Band }
  | { rating: 'CAUTION' | 'NOT_PRACTICABLE'; reason: 'ALERT'; band: Band | null }
  | { rating: 'UNKNOWN'; reason: UnknownReason; band: Band | null };

export interface RatingInput {
  threshold: Threshold | null;
  /** The latest reading of the threshold's measure. */
  reading: Reading | null;
  /** The site's alerts, active or not. */
  alerts: readonly Alert[];
  /** When the server last confirmed `alerts`; null if it never did. */
  alertsConfirmedAt: number | null;
  now: number;
}

/** Returns the band where min <= value < max. A null bound is unbounded. */
export function findBand(bands: readonly Band[], value: number): Band | null {
  return (
    bands.find(({ min, max }) => (min ?? -Infinity) <= value && value < (max ?? Infinity)) ?? null
  );
}

export function computeRating(input: RatingInput): RatingResult {
  const result = rateReading(input);
  const { band } = result;

  if (hasActiveAlert(input, 'CLOSURE')) {
    return { rating: 'NOT_PRACTICABLE', reason: 'ALERT', band };
  }
  if (hasActiveAlert(input, 'RELEASE')) {
    // A release never improves the rating of a river that is already out of range.
    const rating = result.rating === 'NOT_PRACTICABLE' ? 'NOT_PRACTICABLE' : 'CAUTION';
    return { rating, reason: 'ALERT', band };
  }
  if (result.rating === 'GOOD' && !areAlertsCurrent(input)) {
    // A closure could be missing from the list.
    return { rating: 'UNKNOWN', reason: 'ALERTS_UNAVAILABLE', band };
  }
  return result;
}

function rateReading({ threshold, reading, now }: RatingInput): RatingResult {
  if (reading === null || isReadingExpired(reading, now)) {
    return { rating: 'UNKNOWN', reason: 'NO_RECENT_DATA', band: null };
  }
  if (threshold === null) {
    return { rating: 'UNKNOWN', reason: 'NO_THRESHOLD', band: null };
  }
  const band = findBand(threshold.bands, reading.value);
  if (band === null) {
    return { rating: 'UNKNOWN', reason: 'NO_MATCHING_BAND', band: null };
  }
  return { rating: band.rating, reason: 'BAND', band };
}

function hasActiveAlert({ alerts, now }: RatingInput, type: AlertType): boolean {
  return alerts.some((alert) => alert.type === type && isAlertActive(alert, now));
}

export function areAlertsCurrent({
  alertsConfirmedAt,
  now,
}: Pick<RatingInput, 'alertsConfirmedAt' | 'now'>): boolean {
  return alertsConfirmedAt !== null && now - alertsConfirmedAt <= EXPIRY_AGE_MS;
}
