/** Writes the rivers, lakes and towns layers, from sources/ and the output of convertSources.sh. */
import { writeFileSync } from 'node:fs';

import { feature, featureCollection, flatten, transformTranslate, truncate } from '@turf/turf';
import type { GeoJsonProperties, Geometry } from 'geojson';
import { z } from 'zod';

import { containsPosition, padBounds } from '../geography';
import { lineStringSchema, readLayer, readPolygonLayer, type Reach } from '../layers';
import { blurRaster, rasterizePolygons, sampleRaster, type Grid, type Raster } from '../raster';
import { readElevation } from '../readElevation';
import { readRegion, type Region } from '../region';
import { getCoverage, unprojectBox } from '../tileGrid';
import { burnStreams, type KnownStreams } from './burnStreams';
import { traceStreams, type StreamNode } from './drainage';
import { buildReservoir, mergeOutlines, readLakes } from './lakes';
import {
  alignStreams,
  checkCourses,
  nameRivers,
  smoothStreams,
  splitIntoReaches,
} from './riverNetwork';
import { buildTowns, readCommunes, readSettlements } from './towns';

const MIN_STREAM_AREA_KM2 = 6;
/** GSHHG rivers lie about 500 m north of OpenStreetMap's river banks. */
const MAIN_RIVER_SHIFT = { km: 0.5, bearing: 180 };
const DRAINAGE_MARGIN_DEGREES = 0.3;
/** Keeps rivers that run along a border. */
const BORDER_MARGIN_CELLS = 4;

function writeLayer(
  layerName: string,
  features: { geometry: Geometry; properties: GeoJsonProperties }[],
): void {
  const collection = featureCollection(
    features.map(({ geometry, properties }) => feature(geometry, properties)),
  );
  writeFileSync(
    `inputs/${layerName}.geojson`,
    JSON.stringify(truncate(collection, { precision: 5 })),
  );
  console.info(`${layerName}: ${features.length} features`);
}

function readKnownStreams(region: Region): KnownStreams {
  const lineSchema = z.object({ geometry: lineStringSchema });
  return {
    mainRivers: readLayer('inputs/raw', 'main-rivers', lineSchema).map(
      ({ geometry }) =>
        transformTranslate(geometry, MAIN_RIVER_SHIFT.km, MAIN_RIVER_SHIFT.bearing).coordinates,
    ),
    courses: region.rivers.map(({ course }) => course).filter((course) => course.length > 1),
    drainage: readLayer('inputs/raw', 'drainage', lineSchema).map(
      ({ geometry }) => geometry.coordinates,
    ),
  };
}

function buildRiverNetwork(region: Region, elevation: Raster): StreamNode[] {
  const burnedElevation = burnStreams(elevation, readKnownStreams(region));
  const landMask = rasterizePolygons(elevation.grid, readPolygonLayer('inputs', 'land'));

  const nodes = traceStreams(burnedElevation, landMask, MIN_STREAM_AREA_KM2);
  nameRivers(nodes, region.rivers);
  checkCourses(nodes, region.rivers);
  smoothStreams(nodes);
  const offsetsKm = alignStreams(nodes, region.sites);
  for (const [siteName, offsetKm] of offsetsKm) {
    console.info(`${offsetKm.toFixed(2)} km correction at ${siteName}`);
  }
  return nodes;
}

function selectDomesticReaches(reaches: Reach[], grid: Grid): Reach[] {
  const countryMask = rasterizePolygons(grid, readPolygonLayer('inputs', 'country'));
  const paddedMask = blurRaster(countryMask, BORDER_MARGIN_CELLS);
  return reaches.filter(({ geometry }) =>
    geometry.coordinates.some((position) => sampleRaster(paddedMask, position) > 0.02),
  );
}

const region = readRegion('region.json');
const drainageBounds = padBounds(region.countryBounds, DRAINAGE_MARGIN_DEGREES);
const mapBounds = unprojectBox(getCoverage(region, region.minZoom), region.minZoom);

const elevation = await readElevation('inputs/relief.tif', drainageBounds);
const nodes = buildRiverNetwork(region, elevation);
writeLayer('rivers', selectDomesticReaches(splitIntoReaches(nodes), elevation.grid));

const lakes = mergeOutlines([
  ...readLakes('sources/lakes.geo.json', drainageBounds),
  ...region.reservoirs.flatMap((reservoir) => buildReservoir(nodes, reservoir)),
]);
writeLayer('lakes', flatten(featureCollection(lakes)).features);

const settlements = readSettlements('sources/cities500.txt').filter(({ position }) =>
  containsPosition(mapBounds, position),
);
writeLayer('towns', buildTowns(settlements, readCommunes('sources/insee')));
