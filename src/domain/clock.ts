import { clampValue } from './clampValue';
import { SECOND_MS } from './time';

/** The server's and the device's clocks at the same instant, in epoch milliseconds. */
export interface ClockSample {
  serverTime: number;
  deviceTime: number;
}

/**
 * Corrects the device clock. One that is behind would make an old reading look fresh, and one
 * that is ahead would end a closure early.
 */
export function estimateServerTime(deviceTime: number, sample: ClockSample | null): number {
  if (sample === null) return deviceTime;
  const elapsedMs = deviceTime - sample.deviceTime;
  const wasClockSetBack = elapsedMs < 0;
  return wasClockSetBack ? Math.max(deviceTime, sample.serverTime) : sample.serverTime + elapsedMs;
}

/** Returns the time nearest to `estimate` that agrees with the Date header of a response. */
export function correctEstimate(estimate: number, headerTime: number, roundTripMs: number): number {
  // The header is truncated to the second, and an alert can start within that second.
  const earliestTime = headerTime + SECOND_MS;
  return clampValue(estimate, earliestTime, earliestTime + SECOND_MS + Math.max(0, roundTripMs));
}
