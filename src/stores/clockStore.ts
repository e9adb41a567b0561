import { z } from 'zod';
import { create } from 'zustand';

import { correctDeviceTime, type ClockSample } from '@/domain/clock';

import { createPersistedStore } from './createPersistedStore';

export const useClockSampleStore = createPersistedStore<{ sample: ClockSample | null }>({
  name: 'clockSample',
  version: 1,
  schema: z.object({
    sample: z.object({ serverTime: z.number(), deviceTime: z.number() }).nullable(),
  }),
  initialState: { sample: null },
});

/** The one `now` that every rating and age on screen is computed from. */
export const useClockStore = create(() => ({ now: Date.now() }));

export function getCurrentTime(): number {
  return correctDeviceTime(Date.now(), useClockSampleStore.getState().sample);
}

export function updateClock(): void {
  useClockStore.setState({ now: getCurrentTime() });
}

export function recordServerTime(serverTime: number): void {
  useClockSampleStore.setState({ sample: { serverTime, deviceTime: Date.now() } });
  updateClock();
}
