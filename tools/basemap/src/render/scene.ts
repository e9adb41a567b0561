import type { Label } from '../labels/label';
import { layOutLabels } from '../labels/layOutLabels';
import type { Layers, LineFeature, PolygonFeature, Reach } from '../layers';
import type { Raster } from '../raster';
import type { Region } from '../region';
import { computeIllumination, deepenValleys, type Relief } from './relief';
import { getMinRiverArea } from './riverStyle';
import { buildShapeIndex, type ShapeIndex } from './shapeIndex';

const ROAD_ZOOMS = [7, 8];

/** The content of one zoom, shared by all its tiles and both themes. */
export interface Scene {
  relief: Relief;
  land: ShapeIndex<PolygonFeature>;
  country: ShapeIndex<PolygonFeature>;
  lakes: ShapeIndex<PolygonFeature>;
  borders: ShapeIndex<LineFeature>;
  roads: ShapeIndex<LineFeature>;
  rivers: ShapeIndex<Reach>;
  labels: Label[];
}

export function listVisibleRivers(rivers: Reach[], zoom: number): Reach[] {
  const minAreaKm2 = getMinRiverArea(zoom);
  return rivers.filter(({ properties }) => properties.upstreamAreaKm2 >= minAreaKm2);
}

export function buildScene(region: Region, layers: Layers, elevation: Raster, zoom: number): Scene {
  const rivers = listVisibleRivers(layers.rivers, zoom);
  // A valley appears one zoom before its stream.
  const terrain = deepenValleys(elevation, listVisibleRivers(layers.rivers, zoom + 1));
  return {
    relief: { elevation, illumination: computeIllumination(terrain, zoom) },
    land: buildShapeIndex(layers.land, zoom),
    country: buildShapeIndex(layers.country, zoom),
    lakes: buildShapeIndex(layers.lakes, zoom),
    borders: buildShapeIndex(layers.borders, zoom),
    roads: buildShapeIndex(ROAD_ZOOMS.includes(zoom) ? layers.roads : [], zoom),
    rivers: buildShapeIndex(rivers, zoom),
    labels: layOutLabels(region, { ...layers, rivers }, zoom),
  };
}
