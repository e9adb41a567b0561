import {
  area,
  buffer,
  distance,
  featureCollection,
  lineString,
  polygon,
  polygonSmooth,
  union,
} from '@turf/turf';
import type { Feature, MultiPolygon, Polygon } from 'geojson';
import { z } from 'zod';

import { containsPosition, positionSchema, type Bounds } from '../geography';
import { readJsonFile } from '../readJsonFile';
import type { Reservoir } from '../region';
import type { StreamNode } from './drainage';
import { findRiverNode, getMainUpstream } from './riverNetwork';

/** Smaller lakes are reduced to a triangle in the source. */
const MIN_LAKE_AREA_M2 = 2_500_000;
const MIN_RESERVOIR_WIDTH_KM = 0.2;
const ARM_KM_PER_SQRT_KM2 = 0.38;

type Outline = Feature<Polygon | MultiPolygon>;

const lakeSourceSchema = z.object({
  geometries: z.array(z.object({ coordinates: z.array(z.array(z.array(positionSchema))) })),
});

/** Reads the lakes within `bounds` and rounds their coarse outlines. */
export function readLakes(filePath: string, bounds: Bounds): Outline[] {
  return readJsonFile(filePath, lakeSourceSchema)
    .geometries.flatMap(({ coordinates }) => coordinates)
    .filter(([outerRing]) => containsPosition(bounds, outerRing[0]))
    .map(([outerRing]) => polygon([outerRing]))
    .filter((lake) => area(lake) >= MIN_LAKE_AREA_M2)
    .flatMap((lake) => polygonSmooth(lake, { iterations: 3 }).features);
}

/** Widens the streams above `node`, tapering from `widthKm` over `lengthKm`. */
function bufferUpstream(node: StreamNode, lengthKm: number, widthKm: number): Outline[] {
  return node.upstream.flatMap((branch) => {
    const branchLengthKm =
      branch === getMainUpstream(node)
        ? lengthKm
        : Math.min(lengthKm, ARM_KM_PER_SQRT_KM2 * Math.sqrt(branch.upstreamAreaKm2));
    const remainingKm = branchLengthKm - distance(node.position, branch.position);
    if (remainingKm <= 0) return [];

    const branchWidthKm = widthKm * Math.sqrt(remainingKm / branchLengthKm);
    const radiusKm = Math.max(branchWidthKm, MIN_RESERVOIR_WIDTH_KM) / 2;
    const segment = buffer(lineString([node.position, branch.position]), radiusKm);
    return bufferUpstream(branch, remainingKm, branchWidthKm).concat(segment ?? []);
  });
}

export function mergeOutlines(outlines: Outline[]): Outline[] {
  const merged = outlines.length > 1 ? union(featureCollection(outlines)) : null;
  return merged ? [merged] : outlines;
}

/** Builds a symbol for a reservoir, not its surveyed shore: the river widened above the dam. */
export function buildReservoir(nodes: StreamNode[], reservoir: Reservoir): Outline[] {
  const damNode = findRiverNode(nodes, reservoir.river, reservoir.dam);
  return mergeOutlines(bufferUpstream(damNode, reservoir.lengthKm, reservoir.widthKm));
}
