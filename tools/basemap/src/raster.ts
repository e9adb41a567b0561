/** Single-band rasters on a longitude and latitude grid. */
import { createCanvas, Path2D, type SKRSContext2D } from '@napi-rs/canvas';
import { degreesToRadians } from '@turf/turf';
import { blur2, sort } from 'd3-array';
import { geoPath, geoTransform } from 'd3-geo';

import type { Position } from './geography';
import type { LineFeature, PolygonFeature } from './layers';

const KM_PER_DEGREE = 111.2;

export interface Grid {
  west: number;
  north: number;
  /** Cell size in degrees. */
  cellWidth: number;
  cellHeight: number;
  columnCount: number;
  rowCount: number;
}

/** `values` holds one number per cell, row by row from the north-west corner. */
export interface Raster {
  grid: Grid;
  values: Float32Array;
}

export function getCellPosition(grid: Grid, cellIndex: number): Position {
  const column = cellIndex % grid.columnCount;
  const row = Math.floor(cellIndex / grid.columnCount);
  return [grid.west + (column + 0.5) * grid.cellWidth, grid.north - (row + 0.5) * grid.cellHeight];
}

export function getCellSizeKm(grid: Grid, cellIndex: number): [width: number, height: number] {
  const [, lat] = getCellPosition(grid, cellIndex);
  return [
    grid.cellWidth * KM_PER_DEGREE * Math.cos(degreesToRadians(lat)),
    grid.cellHeight * KM_PER_DEGREE,
  ];
}

/** A column or row outside the grid reads the nearest edge cell. */
export function getCellValue({ grid, values }: Raster, column: number, row: number): number {
  const clampedColumn = Math.min(Math.max(column, 0), grid.columnCount - 1);
  const clampedRow = Math.min(Math.max(row, 0), grid.rowCount - 1);
  return values[clampedRow * grid.columnCount + clampedColumn];
}

/** Interpolates bilinearly between cell centres. */
export function sampleRaster(raster: Raster, [lon, lat]: Position): number {
  const x = (lon - raster.grid.west) / raster.grid.cellWidth - 0.5;
  const y = (raster.grid.north - lat) / raster.grid.cellHeight - 0.5;
  const column = Math.floor(x);
  const row = Math.floor(y);
  const eastWeight = x - column;
  const southWeight = y - row;
  return (
    getCellValue(raster, column, row) * (1 - eastWeight) * (1 - southWeight) +
    getCellValue(raster, column + 1, row) * eastWeight * (1 - southWeight) +
    getCellValue(raster, column, row + 1) * (1 - eastWeight) * southWeight +
    getCellValue(raster, column + 1, row + 1) * eastWeight * southWeight
  );
}

export function blurRaster({ grid, values }: Raster, radiusCells: number): Raster {
  const blurredValues = values.slice();
  blur2({ data: blurredValues, width: grid.columnCount, height: grid.rowCount }, radiusCells);
  return { grid, values: blurredValues };
}

function buildCellPath(grid: Grid, { geometry }: LineFeature | PolygonFeature): Path2D {
  const transform = geoTransform({
    point(lon, lat) {
      this.stream.point((lon - grid.west) / grid.cellWidth, (grid.north - lat) / grid.cellHeight);
    },
  });
  return new Path2D(geoPath(transform)(geometry) ?? '');
}

/** Returns the red channel, from 0 to 1, of what `draw` paints over black. */
function rasterizeDrawing(grid: Grid, draw: (context: SKRSContext2D) => void): Raster {
  const { columnCount, rowCount } = grid;
  const context = createCanvas(columnCount, rowCount).getContext('2d');
  context.fillRect(0, 0, columnCount, rowCount);
  draw(context);
  const { data } = context.getImageData(0, 0, columnCount, rowCount);
  const values = new Float32Array(columnCount * rowCount).map((_, index) => data[index * 4] / 255);
  return { grid, values };
}

/** Returns the fraction of each cell that the polygons cover. */
export function rasterizePolygons(grid: Grid, polygons: PolygonFeature[]): Raster {
  return rasterizeDrawing(grid, (context) => {
    context.fillStyle = 'white';
    for (const polygon of polygons) {
      context.fill(buildCellPath(grid, polygon), 'evenodd');
    }
  });
}

/** Gives each cell the highest weight, from 0 to 1, of the lines that cover it. */
export function rasterizeLines<Line extends LineFeature>(
  grid: Grid,
  lines: Line[],
  widthCells: number,
  getWeight: (line: Line) => number = () => 1,
): Raster {
  return rasterizeDrawing(grid, (context) => {
    context.lineWidth = widthCells;
    context.lineCap = 'round';
    context.lineJoin = 'round';
    for (const line of sort(lines, (candidate) => getWeight(candidate))) {
      context.strokeStyle = `rgb(${Math.round(getWeight(line) * 255)}, 0, 0)`;
      context.stroke(buildCellPath(grid, line));
    }
  });
}
