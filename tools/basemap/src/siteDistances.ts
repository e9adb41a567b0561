import { bbox, pointToLineDistance, pointToPolygonDistance } from '@turf/turf';
import { min } from 'd3-array';
import RBush from 'rbush';

import type { PolygonFeature, Reach } from './layers';
import type { Site } from './region';
import { buildBox, type Box } from './tileGrid';

const MAX_WATER_DISTANCE_KM = 1;
/** Wider than twice MAX_WATER_DISTANCE_KM at any latitude below 79 degrees. */
const SEARCH_BOX_DEGREES = 0.1;

type Water = Reach | PolygonFeature;

/** Returns each site's distance to drawn water, in km. Throws if a site is not beside water. */
export function checkSiteDistances(sites: Site[], waters: Water[]): number[] {
  const waterIndex = new RBush<Box & Pick<Water, 'geometry'>>().load(
    waters.map(({ geometry }) => {
      const [minX, minY, maxX, maxY] = bbox(geometry);
      return { geometry, minX, minY, maxX, maxY };
    }),
  );

  return sites.map(({ name, position }) => {
    const distanceKm = min(
      waterIndex.search(buildBox(position, SEARCH_BOX_DEGREES)),
      ({ geometry }) =>
        geometry.type === 'LineString'
          ? pointToLineDistance(position, geometry)
          : Math.max(0, pointToPolygonDistance(position, geometry)),
    );
    if (distanceKm === undefined || distanceKm > MAX_WATER_DISTANCE_KM) {
      throw new Error(`site "${name}" is more than ${MAX_WATER_DISTANCE_KM} km from drawn water`);
    }
    return distanceKm;
  });
}
