import type { Position } from '@/api/types';

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** Screen points from the north-west corner of the Web Mercator world, at a given zoom. */
export interface Point {
  x: number;
  y: number;
}

/** The width of the world at zoom 0. Each zoom level doubles it. */
export const TILE_SIZE_POINTS = 256;

const EARTH_RADIUS_METERS = 6_371_008;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the great-circle distance, by the haversine formula. */
export function getDistanceMeters(from: Position, to: Position): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2 *
      Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine));
}

export function getWorldSize(zoom: number): number {
  return TILE_SIZE_POINTS * 2 ** zoom;
}

export function projectPosition({ lat, lon }: Position, zoom: number): Point {
  const northing = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI);
  return { x: (0.5 + lon / 360) * getWorldSize(zoom), y: (0.5 - northing) * getWorldSize(zoom) };
}

export function unprojectPoint({ x, y }: Point, zoom: number): Position {
  const northing = 0.5 - y / getWorldSize(zoom);
  return {
    lat: Math.atan(Math.sinh(northing * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: (x / getWorldSize(zoom) - 0.5) * 360,
  };
}

/** Moves `position` by `offset` screen points at `zoom`. */
export function offsetPosition(position: Position, offset: Point, zoom: number): Position {
  const { x, y } = projectPosition(position, zoom);
  return unprojectPoint({ x: x + offset.x, y: y + offset.y }, zoom);
}

export function containsPosition(bounds: Bounds, { lat, lon }: Position): boolean {
  return lat >= bounds.south && lat <= bounds.north && lon >= bounds.west && lon <= bounds.east;
}

export function getBoundsCenter({ west, south, east, north }: Bounds): Position {
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}
