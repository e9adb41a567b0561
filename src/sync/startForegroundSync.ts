import type { LaunchResource } from '@/api/launchSchemas';
import type { ChangedResource } from '@/api/liveUpdates';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import type { Services } from '@/services/services';
import { updateClock } from '@/stores/clockStore';
import { useConnectionStore } from '@/stores/connectionStore';
import { LAUNCH_RESOURCES } from '@/stores/launchStores';

import { refreshLaunchData } from './refreshLaunchData';

type SyncServices = Pick<Services, 'launchApi' | 'liveUpdates' | 'network'>;

const CLOCK_INTERVAL_MS = 30 * SECOND_MS;
const POLL_INTERVAL_MS = 5 * MINUTE_MS;
const RETRY_INTERVAL_MS = MINUTE_MS;
/** Every phone receives a readings event at once; a random delay spreads their requests. */
const MAX_READINGS_JITTER_MS = 10 * SECOND_MS;

/** Keeps the clock and the launch data current. Returns the function that stops doing so. */
export function startForegroundSync({ launchApi, liveUpdates, network }: SyncServices): () => void {
  const refreshResources = (resources?: readonly LaunchResource[]) =>
    refreshLaunchData(launchApi, resources);
  let readingsTimer: ReturnType<typeof setTimeout> | undefined;

  function handleChange(resource: ChangedResource): void {
    if (resource === 'alerts') {
      void refreshResources(['alerts']);
    } else if (resource === 'readings') {
      readingsTimer ??= setTimeout(() => {
        readingsTimer = undefined;
        void refreshResources(['latestReadings']);
      }, Math.random() * MAX_READINGS_JITTER_MS);
    } else {
      // A site's gauge, its bands and its reading are only meaningful together.
      void refreshResources(['sites', 'thresholds', 'gauges', 'latestReadings']);
    }
  }

  function retryFailedResources(): void {
    void refreshResources(useConnectionStore.getState().failedResources);
  }

  function handleNetworkChange(isConnected: boolean): void {
    // The system also reports changes that leave the phone connected.
    if (isConnected) retryFailedResources();
    else useConnectionStore.setState({ failedResources: LAUNCH_RESOURCES });
  }

  updateClock();
  const firstRefresh = refreshResources();
  const intervals = [
    setInterval(updateClock, CLOCK_INTERVAL_MS),
    setInterval(() => refreshResources(), POLL_INTERVAL_MS),
    setInterval(retryFailedResources, RETRY_INTERVAL_MS),
  ];
  const unsubscribeFromNetwork = network.subscribe(handleNetworkChange);
  const closeSocket = liveUpdates.subscribe({
    // Events are lost while the socket is closed. The first refresh supplies this one's ETags.
    onConnect: () => void firstRefresh.then(() => refreshResources()),
    onChange: handleChange,
  });

  return () => {
    intervals.forEach((interval) => clearInterval(interval));
    clearTimeout(readingsTimer);
    unsubscribeFromNetwork();
    closeSocket();
  };
}
