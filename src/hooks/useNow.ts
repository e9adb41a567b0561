import { useClockStore } from '@/stores/clockStore';

/** Returns the shared clock, in epoch milliseconds. Components never call `Date.now()`. */
export function useNow(): number {
  return useClockStore((clock) => clock.now);
}
