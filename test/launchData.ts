import type { LaunchItems, LaunchResource } from '@/api/launchSchemas';
import { LAUNCH_RESOURCES, launchStores } from '@/stores/launchStores';

import {
  buildActivities,
  buildGauge,
  buildReading,
  buildSite,
  buildThreshold,
  NOW,
} from './factories';

export const CACHED_ETAG = 'W/"cached"';

export type LaunchData = { [Name in LaunchResource]: LaunchItems[Name][] };

function buildLaunchData(overrides: Partial<LaunchData> = {}): LaunchData {
  return {
    sites: [buildSite()],
    thresholds: [buildThreshold()],
    latestReadings: [buildReading()],
    gauges: [buildGauge()],
    activities: buildActivities(),
    alerts: [],
    organisations: [],
    ...overrides,
  };
}

/** Fills the launch stores, as a successful refresh at `fetchedAt` would. */
export function cacheLaunchData(overrides: Partial<LaunchData> = {}, fetchedAt = NOW) {
  const data = buildLaunchData(overrides);
  for (const name of LAUNCH_RESOURCES) {
    launchStores[name].setState({ items: data[name], etag: CACHED_ETAG, fetchedAt });
  }
}
