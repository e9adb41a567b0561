import { extent } from 'd3-array';

import type { Position } from '@/api/types';

import { clampValue } from '../clampValue';
import { offsetPosition, projectPosition, unprojectPoint, type Bounds } from './geography';

export interface Size {
  width: number;
  height: number;
}

export interface Camera {
  center: Position;
  zoom: number;
}

export interface Viewport extends Camera, Size {}

/** Distances from the edges of the map, in points. */
export interface Padding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** What the map has to show. A single position is centred, at `maxZoom`. */
export interface CameraTarget {
  positions: readonly Position[];
  maxZoom?: number;
  padding?: Padding;
}

export interface CameraLimits {
  minZoom: number;
  maxZoom: number;
  centerBounds: Bounds;
}

/** Keeps a whole marker in view. */
const DEFAULT_PADDING = buildPadding(32);

export function buildPadding(distance: number): Padding {
  return { top: distance, right: distance, bottom: distance, left: distance };
}

/** Returns the closest camera within `limits` that shows every position inside the padding. */
export function fitCamera(target: CameraTarget, size: Size, limits: CameraLimits): Camera {
  const { positions, maxZoom = limits.maxZoom, padding = DEFAULT_PADDING } = target;
  const points = positions.map((position) => projectPosition(position, 0));
  const [minX = 0, maxX = 0] = extent(points, ({ x }) => x);
  const [minY = 0, maxY = 0] = extent(points, ({ y }) => y);

  const scale = Math.min(
    Math.max(1, size.width - padding.left - padding.right) / (maxX - minX),
    Math.max(1, size.height - padding.top - padding.bottom) / (maxY - minY),
  );
  const zoom = clampValue(Math.min(Math.log2(scale), maxZoom), limits.minZoom, limits.maxZoom);
  const midpoint = unprojectPoint({ x: (minX + maxX) / 2, y: (minY + maxY) / 2 }, 0);
  const offset = { x: (padding.right - padding.left) / 2, y: (padding.bottom - padding.top) / 2 };
  return clampCamera({ center: offsetPosition(midpoint, offset, zoom), zoom }, limits);
}

export function clampCamera({ center, zoom }: Camera, limits: CameraLimits): Camera {
  const { west, south, east, north } = limits.centerBounds;
  return {
    center: { lat: clampValue(center.lat, south, north), lon: clampValue(center.lon, west, east) },
    zoom: clampValue(zoom, limits.minZoom, limits.maxZoom),
  };
}

/** Returns the area inside `padding`. A negative padding extends it beyond the screen. */
export function getViewportBounds(viewport: Viewport, padding: Padding): Bounds {
  const { center, zoom, width, height } = viewport;
  const topLeft = { x: padding.left - width / 2, y: padding.top - height / 2 };
  const bottomRight = { x: width / 2 - padding.right, y: height / 2 - padding.bottom };
  const northWest = offsetPosition(center, topLeft, zoom);
  const southEast = offsetPosition(center, bottomRight, zoom);
  return { west: northWest.lon, south: southEast.lat, east: southEast.lon, north: northWest.lat };
}
