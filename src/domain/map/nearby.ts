import type { Position, Site } from '@/api/types';

import { getDistanceMeters } from './geography';

export interface NearbySite {
  site: Site;
  distanceMeters: number;
}

export function sortSitesByDistance(sites: readonly Site[], origin: Position): NearbySite[] {
  return sites
    .map((site) => ({ site, distanceMeters: getDistanceMeters(origin, site) }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
}
