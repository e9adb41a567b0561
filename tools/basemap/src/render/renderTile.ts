import { createCanvas, type Canvas, type SKRSContext2D } from '@napi-rs/canvas';
import { sort } from 'd3-array';

import { listLabelBoxes } from '../labels/label';
import type { Reach } from '../layers';
import {
  getTileBox,
  intersectsBox,
  padBox,
  PIXEL_RATIO,
  TILE_PIXELS,
  TILE_POINTS,
  type Tile,
} from '../tileGrid';
import { drawLabel } from './drawLabel';
import { renderRelief } from './relief';
import { buildRiverColorScale, getRiverWidth } from './riverStyle';
import type { Scene } from './scene';
import type { Shape } from './shapeIndex';
import type { Theme } from './themes';

/** Covers strokes and halos that reach into a tile from outside it. */
const TILE_MARGIN_POINTS = 12;
const COASTLINE_WIDTH_POINTS = 0.7;
const MIN_LAKE_SIZE_POINTS = 3.5;

/** Returns a context for one tile, in the point coordinates of the tile's zoom. */
function createTileContext(tile: Tile): SKRSContext2D {
  const { minX, minY } = getTileBox(tile);
  const context = createCanvas(TILE_PIXELS, TILE_PIXELS).getContext('2d');
  context.scale(PIXEL_RATIO, PIXEL_RATIO);
  context.translate(-minX, -minY);
  context.lineCap = 'round';
  context.lineJoin = 'round';
  return context;
}

function fillShapes(context: SKRSContext2D, shapes: Shape<unknown>[], color: string): void {
  context.fillStyle = color;
  shapes.forEach(({ path }) => context.fill(path, 'evenodd'));
}

function strokeShapes(
  context: SKRSContext2D,
  shapes: Shape<unknown>[],
  color: string,
  width: number,
): void {
  context.strokeStyle = color;
  context.lineWidth = width;
  shapes.forEach(({ path }) => context.stroke(path));
}

/** Renders a layer that has `color` outside the shapes and is transparent inside them. */
function renderExterior(
  tile: Tile,
  shapes: Shape<unknown>[],
  color: string,
  edgeColor?: string,
): Canvas {
  const { minX, minY } = getTileBox(tile);
  const context = createTileContext(tile);
  context.fillStyle = color;
  context.fillRect(minX, minY, TILE_POINTS, TILE_POINTS);
  if (edgeColor) {
    strokeShapes(context, shapes, edgeColor, 2 * COASTLINE_WIDTH_POINTS);
  }
  context.globalCompositeOperation = 'destination-out';
  fillShapes(context, shapes, 'black');
  return context.canvas;
}

function drawRivers(
  context: SKRSContext2D,
  rivers: Shape<Reach>[],
  zoom: number,
  theme: Theme,
): void {
  const getRiverColor = buildRiverColorScale(theme, zoom);
  for (const river of sort(rivers, ({ feature }) => feature.properties.upstreamAreaKm2)) {
    const { upstreamAreaKm2 } = river.feature.properties;
    strokeShapes(
      context,
      [river],
      getRiverColor(upstreamAreaKm2),
      getRiverWidth(upstreamAreaKm2, zoom),
    );
  }
}

function drawLakes(
  context: SKRSContext2D,
  lakes: Shape<unknown>[],
  zoom: number,
  theme: Theme,
): void {
  const visibleLakes = lakes.filter(
    ({ minX, minY, maxX, maxY }) => Math.max(maxX - minX, maxY - minY) >= MIN_LAKE_SIZE_POINTS,
  );
  // The fill hides the inner half of the stroke, which leaves a shore as wide as a small stream.
  strokeShapes(context, visibleLakes, theme.shore, 2 * getRiverWidth(0, zoom));
  fillShapes(context, visibleLakes, theme.lake);
}

export function renderTile(scene: Scene, tile: Tile, theme: Theme): SKRSContext2D {
  const tileBox = getTileBox(tile);
  const searchBox = padBox(tileBox, TILE_MARGIN_POINTS);
  const context = createTileContext(tile);
  const drawLayer = (layer: Canvas) =>
    context.drawImage(layer, tileBox.minX, tileBox.minY, TILE_POINTS, TILE_POINTS);

  drawLayer(renderRelief(scene.relief, tile, theme));
  strokeShapes(context, scene.roads.search(searchBox), theme.road, 1);
  drawLayer(renderExterior(tile, scene.country.search(searchBox), theme.foreignLand));
  strokeShapes(context, scene.borders.search(searchBox), theme.border, 0.9);
  drawRivers(context, scene.rivers.search(searchBox), tile.zoom, theme);
  drawLakes(context, scene.lakes.search(searchBox), tile.zoom, theme);
  drawLayer(renderExterior(tile, scene.land.search(searchBox), theme.sea, theme.coastline));
  scene.labels
    .filter((label) => listLabelBoxes(label).some((box) => intersectsBox(box, searchBox)))
    .forEach((label) => drawLabel(context, label, theme));
  return context;
}
