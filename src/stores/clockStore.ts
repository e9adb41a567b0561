import { z } from 'zod';
import { create } from 'zustand';

import { correctEstimate, estimateServerTime, type ClockSample } from '@/domain/clock';

import { createPersistedStore } from './createPersistedStore';

export const useClockSampleStore = createPersistedStore<{ sample: ClockSample | null }>({
  name: 'clockSample',
  version: 1,
  schema: z.object({
    sample: z.object({ serverTime: z.number(), deviceTime: z.number() }).nullable(),
  }),
  initialState: { sample: null },
  isCache: true,
});

/** The one `now` that every rating and age on screen is computed from. */
export const useClockStore = create(() => ({ now: Date.now() }));

export function getCurrentTime(): number {
  return estimateServerTime(Date.now(), useClockSampleStore.getState().sample);
}

export function updateClock(): void {
  setCurrentTime(getCurrentTime());
}

/** Changes the clock only if it disagrees with the Date header, since every rating renders again. */
export function recordServerTime(headerTime: number, roundTripMs: number): void {
  const estimate = getCurrentTime();
  const correctedTime = correctEstimate(estimate, headerTime, roundTripMs);
  if (correctedTime !== estimate) setCurrentTime(correctedTime);
}

function setCurrentTime(now: number): void {
  // With a recent sample, little time is lost if the device clock is then set back.
  useClockSampleStore.setState({ sample: { serverTime: now, deviceTime: Date.now() } });
  useClockStore.setState({ now });
}
