import type { Position } from '@/api/types';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';

/** TIMED_OUT also covers a device that reports that it has no fix. */
export type LocationFailure = 'DENIED' | 'SWITCHED_OFF' | 'TIMED_OUT';

export type LocationResult = { status: 'FOUND'; position: Position } | { status: LocationFailure };

export interface LocationService {
  /** Asks for permission if needed, then for one position. Never rejects. */
  requestPosition(): Promise<LocationResult>;
}

/** Excludes the time that the permission dialog is open. */
export const LOCATION_TIMEOUT_MS = 20 * SECOND_MS;
export const MAX_POSITION_AGE_MS = MINUTE_MS;
