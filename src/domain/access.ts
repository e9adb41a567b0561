import type { Position, Site } from '@/api/types';

export function getParkingPosition({ parkingLat, parkingLon }: Site): Position | null {
  return parkingLat === null || parkingLon === null ? null : { lat: parkingLat, lon: parkingLon };
}

/** Returns where directions lead: the parking point, or the site if it has none. */
export function getDestination(site: Site): Position {
  return getParkingPosition(site) ?? { lat: site.lat, lon: site.lon };
}
