/** Schemas of the GeoJSON layers that the builder reads. */
import { join } from 'node:path';

import { z } from 'zod';

import { positionSchema } from './geography';
import { readJsonFile } from './readJsonFile';

const positionsSchema = z.array(positionSchema);
const pointSchema = z.object({ type: z.literal('Point'), coordinates: positionSchema });

export const lineStringSchema = z.object({
  type: z.literal('LineString'),
  coordinates: positionsSchema.min(2),
});

const linesSchema = z.discriminatedUnion('type', [
  lineStringSchema,
  z.object({ type: z.literal('MultiLineString'), coordinates: z.array(positionsSchema) }),
]);

const polygonsSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Polygon'), coordinates: z.array(positionsSchema) }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(z.array(positionsSchema)) }),
]);

const lineFeatureSchema = z.object({ geometry: linesSchema });
const polygonFeatureSchema = z.object({ geometry: polygonsSchema });

const reachSchema = z.object({
  geometry: lineStringSchema,
  properties: z.object({ upstreamAreaKm2: z.number().positive(), name: z.string().nullish() }),
});

const tsvFieldSchema = z.string().regex(/^[^\t\r\n]+$/, 'must be one line of text without tabs');

const townSchema = z.object({
  geometry: pointSchema,
  properties: z.object({
    name: tsvFieldSchema,
    population: z.int().nonnegative(),
    /** Absent for a town outside the country. */
    department: tsvFieldSchema.nullish(),
  }),
});

export type LineFeature = z.infer<typeof lineFeatureSchema>;
export type PolygonFeature = z.infer<typeof polygonFeatureSchema>;
/** A section of river, with its coordinates in the direction of flow. */
export type Reach = z.infer<typeof reachSchema>;
export type Town = z.infer<typeof townSchema>;

export interface Layers {
  land: PolygonFeature[];
  country: PolygonFeature[];
  lakes: PolygonFeature[];
  borders: LineFeature[];
  roads: LineFeature[];
  rivers: Reach[];
  towns: Town[];
}

export function readLayer<Feature>(
  directory: string,
  layerName: string,
  featureSchema: z.ZodType<Feature>,
): Feature[] {
  const collectionSchema = z.object({ features: z.array(featureSchema) });
  return readJsonFile(join(directory, `${layerName}.geojson`), collectionSchema).features;
}

export function readPolygonLayer(directory: string, layerName: string): PolygonFeature[] {
  return readLayer(directory, layerName, polygonFeatureSchema);
}

export function readLayers(directory: string): Layers {
  return {
    land: readPolygonLayer(directory, 'land'),
    country: readPolygonLayer(directory, 'country'),
    lakes: readPolygonLayer(directory, 'lakes'),
    borders: readLayer(directory, 'borders', lineFeatureSchema),
    roads: readLayer(directory, 'roads', lineFeatureSchema),
    rivers: readLayer(directory, 'rivers', reachSchema),
    towns: readLayer(directory, 'towns', townSchema),
  };
}
