/** Elevation tints and hill shading. */
import { createCanvas, type Canvas } from '@napi-rs/canvas';
import { range } from 'd3-array';
import { rgb } from 'd3-color';
import { scaleLinear, scaleLog } from 'd3-scale';

import type { Reach } from '../layers';
import {
  blurRaster,
  getCellSizeKm,
  getCellValue,
  rasterizeLines,
  sampleRaster,
  type Raster,
} from '../raster';
import { getTileBox, TILE_POINTS, unprojectPoint, type Tile } from '../tileGrid';
import { LAND_ELEVATIONS_METRES, type Theme } from './themes';

const TINT_STEP_METRES = 10;
const PLAIN_ELEVATION_METRES = 100;
/** Depths scale with the square root of the elevation, so that plains stay flat. */
const GORGE_DEPTH = 13;
const FLANK_DEPTH = 16;

/** A coarser raster has gentler slopes, so lower zooms need more vertical exaggeration. */
const getExaggeration = scaleLinear([5, 6, 7, 8, 9, 10], [17, 12, 8.5, 6, 5.2, 5]).clamp(true);
const getValleyWeight = scaleLog([5, 1000], [0.4, 1]).clamp(true);

export interface Relief {
  elevation: Raster;
  /** From -1 (facing away from the light) through 0 (flat) to 1 (facing the light). */
  illumination: Raster;
}

/** Deepens the terrain along the drawn rivers, whose gorges are narrower than the raster's cells. */
export function deepenValleys({ grid, values }: Raster, rivers: Reach[]): Raster {
  const lines = rasterizeLines(grid, rivers, 2.2, ({ properties }) =>
    getValleyWeight(properties.upstreamAreaKm2),
  );
  const gorges = blurRaster(lines, 1).values;
  const flanks = blurRaster(lines, 3).values;
  return {
    grid,
    values: values.map(
      (metres, cell) =>
        metres -
        (gorges[cell] * GORGE_DEPTH + flanks[cell] * FLANK_DEPTH) *
          Math.sqrt(Math.max(0, metres - PLAIN_ELEVATION_METRES)),
    ),
  };
}

/** Lights the terrain from the north-west. */
export function computeIllumination(elevation: Raster, zoom: number): Raster {
  const { grid } = elevation;
  const exaggeration = getExaggeration(zoom);
  const values = elevation.values.map((_, cell) => {
    const column = cell % grid.columnCount;
    const row = Math.floor(cell / grid.columnCount);
    const [widthKm, heightKm] = getCellSizeKm(grid, cell);
    const eastRise =
      getCellValue(elevation, column + 1, row) - getCellValue(elevation, column - 1, row);
    const southRise =
      getCellValue(elevation, column, row + 1) - getCellValue(elevation, column, row - 1);
    const slope = Math.SQRT1_2 * (eastRise / (2000 * widthKm) + southRise / (2000 * heightKm));
    return Math.sin(Math.atan(exaggeration * slope));
  });
  return { grid, values };
}

/** Renders one pixel per point: the shading has no finer detail. */
export function renderRelief(relief: Relief, tile: Tile, theme: Theme): Canvas {
  const getLandColor = scaleLinear(LAND_ELEVATIONS_METRES, theme.land);
  const maxMetres = Math.max(...LAND_ELEVATIONS_METRES);
  const tints = range(0, maxMetres + 1, TINT_STEP_METRES).map((metres) =>
    rgb(getLandColor(metres)),
  );
  const shadow = rgb(theme.shadow.color).copy({ opacity: theme.shadow.opacity });
  const highlight = rgb(theme.highlight.color).copy({ opacity: theme.highlight.opacity });

  const canvas = createCanvas(TILE_POINTS, TILE_POINTS);
  const context = canvas.getContext('2d');
  const image = context.createImageData(TILE_POINTS, TILE_POINTS);
  const pixels = image.data;
  const { minX, minY } = getTileBox(tile);
  for (let y = 0; y < TILE_POINTS; y++) {
    for (let x = 0; x < TILE_POINTS; x++) {
      const position = unprojectPoint([minX + x + 0.5, minY + y + 0.5], tile.zoom);
      const metres = Math.min(Math.max(sampleRaster(relief.elevation, position), 0), maxMetres);
      const tint = tints[Math.floor(metres / TINT_STEP_METRES)];
      const illumination = sampleRaster(relief.illumination, position);
      const overlay = illumination > 0 ? highlight : shadow;
      const opacity = Math.abs(illumination) * overlay.opacity;
      const offset = 4 * (y * TILE_POINTS + x);
      pixels[offset] = tint.r + (overlay.r - tint.r) * opacity;
      pixels[offset + 1] = tint.g + (overlay.g - tint.g) * opacity;
      pixels[offset + 2] = tint.b + (overlay.b - tint.b) * opacity;
      pixels[offset + 3] = 255;
    }
  }
  context.putImageData(image, 0, 0);
  return canvas;
}
