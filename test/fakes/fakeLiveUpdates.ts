import type { LiveUpdateListener } from '@/api/liveUpdates';

/** `listener` is null while the socket is closed. */
export function createFakeLiveUpdates() {
  const liveUpdates = {
    listener: null as LiveUpdateListener | null,
    subscribe(listener: LiveUpdateListener) {
      liveUpdates.listener = listener;
      return () => {
        liveUpdates.listener = null;
      };
    },
  };
  return liveUpdates;
}
