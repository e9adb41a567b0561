import type { Position } from '../src/geography';
import type { PolygonFeature, Reach, Town } from '../src/layers';
import type { StreamNode } from '../src/prepare/drainage';
import type { Raster } from '../src/raster';
import type { Region } from '../src/region';

export function buildRegion(overrides: Partial<Region> = {}): Region {
  const bounds = { west: 1.9, south: 44.9, east: 2.1, north: 45.1 };
  return {
    credits: '© Test data',
    minZoom: 8,
    countryMaxZoom: 8,
    regionMaxZoom: 10,
    countryBounds: bounds,
    regionBounds: bounds,
    sites: [],
    priorityTowns: [],
    landmarks: [],
    rivers: [],
    reservoirs: [],
    ...overrides,
  };
}

export function buildTown(
  properties: Partial<Town['properties']> = {},
  position: Position = [2, 45],
): Town {
  return {
    geometry: { type: 'Point', coordinates: position },
    properties: { name: 'Tulle', department: 'Corrèze', population: 14_000, ...properties },
  };
}

export function buildReach(coordinates: Position[], name?: string): Reach {
  return {
    geometry: { type: 'LineString', coordinates },
    properties: { name, upstreamAreaKm2: 5000 },
  };
}

export function buildRectangle(
  west: number,
  south: number,
  east: number,
  north: number,
): PolygonFeature {
  const ring: Position[] = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return { geometry: { type: 'Polygon', coordinates: [ring] } };
}

/** Cells are 0.01 degrees wide, from 2° E, 45° N. */
export function buildRaster(rows: number[][]): Raster {
  return {
    grid: {
      west: 2,
      north: 45,
      cellWidth: 0.01,
      cellHeight: 0.01,
      columnCount: rows[0].length,
      rowCount: rows.length,
    },
    values: new Float32Array(rows.flat()),
  };
}

/** Returns linked nodes from upstream to downstream. The last one drains into `confluence`. */
export function buildStream(positions: Position[], confluence?: StreamNode): StreamNode[] {
  const nodes = positions.map((position, index): StreamNode => ({
    position,
    upstreamAreaKm2: 10 * (index + 1),
    upstream: [],
  }));
  nodes.forEach((node, index) => {
    node.downstream = nodes.at(index + 1) ?? confluence;
    node.downstream?.upstream.push(node);
  });
  return nodes;
}

/** A stream that flows west along 45° N, from 2.2° E to 2° E, with a node every 0.01 degrees. */
export function buildWestwardStream(riverName?: string): StreamNode[] {
  const positions = Array.from({ length: 21 }, (_, index): Position => [(220 - index) / 100, 45]);
  return buildStream(positions).map((node) => Object.assign(node, { riverName }));
}
