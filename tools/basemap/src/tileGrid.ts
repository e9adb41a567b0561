/** The XYZ tile grid in Web Mercator, measured in screen points. */
import { lngLatToWorld, worldToLngLat } from '@math.gl/web-mercator';
import { cross, range } from 'd3-array';

import type { Bounds, Position } from './geography';
import type { Region } from './region';

export const TILE_POINTS = 256;
export const PIXEL_RATIO = 2;
export const TILE_PIXELS = TILE_POINTS * PIXEL_RATIO;

/** The largest phone screen, in points, that must never show a blank edge. */
const SCREEN = { width: 440, height: 956 };
/** Size of the world in the units of lngLatToWorld, whose y axis points north. */
const WORLD_UNITS = 512;

/** Points from the north-west corner of the world, at a given zoom. */
export type Point = [x: number, y: number];

export interface Box {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export interface Tile {
  zoom: number;
  x: number;
  y: number;
}

function getPointsPerUnit(zoom: number): number {
  return (TILE_POINTS * 2 ** zoom) / WORLD_UNITS;
}

export function projectPosition(position: Position, zoom: number): Point {
  const [x, y] = lngLatToWorld(position);
  return [x * getPointsPerUnit(zoom), (WORLD_UNITS - y) * getPointsPerUnit(zoom)];
}

export function unprojectPoint([x, y]: Point, zoom: number): Position {
  return worldToLngLat([x / getPointsPerUnit(zoom), WORLD_UNITS - y / getPointsPerUnit(zoom)]);
}

export function buildBox([x, y]: Point, width: number, height = width): Box {
  return { minX: x - width / 2, minY: y - height / 2, maxX: x + width / 2, maxY: y + height / 2 };
}

export function padBox({ minX, minY, maxX, maxY }: Box, padding: number): Box {
  return { minX: minX - padding, minY: minY - padding, maxX: maxX + padding, maxY: maxY + padding };
}

export function intersectsBox(a: Box, b: Box): boolean {
  return a.minX < b.maxX && b.minX < a.maxX && a.minY < b.maxY && b.minY < a.maxY;
}

export function containsBox(outer: Box, { minX, minY, maxX, maxY }: Box): boolean {
  return minX >= outer.minX && minY >= outer.minY && maxX <= outer.maxX && maxY <= outer.maxY;
}

export function measureDistance([startX, startY]: Point, [endX, endY]: Point): number {
  return Math.hypot(endX - startX, endY - startY);
}

export function getTileBox({ x, y }: Tile): Box {
  return buildBox([(x + 0.5) * TILE_POINTS, (y + 0.5) * TILE_POINTS], TILE_POINTS);
}

function projectBounds({ west, south, east, north }: Bounds, zoom: number): Box {
  const [minX, minY] = projectPosition([west, north], zoom);
  const [maxX, maxY] = projectPosition([east, south], zoom);
  return { minX, minY, maxX, maxY };
}

export function unprojectBox(box: Box, zoom: number): Bounds {
  const [west, north] = unprojectPoint([box.minX, box.minY], zoom);
  const [east, south] = unprojectPoint([box.maxX, box.maxY], zoom);
  return { west, south, east, north };
}

/** Returns the whole tiles that a screen can show while its centre is within the zoom's bounds. */
export function getCoverage(region: Region, zoom: number): Box {
  const bounds = zoom <= region.countryMaxZoom ? region.countryBounds : region.regionBounds;
  const box = projectBounds(bounds, zoom);
  return {
    minX: Math.floor((box.minX - SCREEN.width / 2) / TILE_POINTS) * TILE_POINTS,
    minY: Math.floor((box.minY - SCREEN.height / 2) / TILE_POINTS) * TILE_POINTS,
    maxX: Math.ceil((box.maxX + SCREEN.width / 2) / TILE_POINTS) * TILE_POINTS,
    maxY: Math.ceil((box.maxY + SCREEN.height / 2) / TILE_POINTS) * TILE_POINTS,
  };
}

export function listTiles(coverage: Box, zoom: number): Tile[] {
  const columns = range(coverage.minX / TILE_POINTS, coverage.maxX / TILE_POINTS);
  const rows = range(coverage.minY / TILE_POINTS, coverage.maxY / TILE_POINTS);
  return cross(columns, rows, (x, y) => ({ zoom, x, y }));
}
