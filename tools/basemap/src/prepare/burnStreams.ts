import type { Position } from '../geography';
import { blurRaster, rasterizeLines, type Grid, type Raster } from '../raster';

const MAIN_RIVER_DEPTH_METRES = 1000;
const FUNNEL_DEPTH_METRES = 500;
const COURSE_DEPTH_METRES = 420;
const DRAINAGE_DEPTH_METRES = 70;
/** A line just over one cell wide covers at least this share of a connected chain of cells. */
const MIN_LINE_COVERAGE = 0.45;

type Line = Position[];

export interface KnownStreams {
  /** Surveyed lines, which the flow must follow exactly. */
  mainRivers: Line[];
  /** Straight lines between riverside positions, accurate to about 2 km. */
  courses: Line[];
  /** Links of a 5 km drainage grid, which only tell which valleys connect. */
  drainage: Line[];
}

function buildTrench(
  grid: Grid,
  lines: Line[],
  widthCells: number,
  blurCells: number,
): Float32Array {
  const features = lines.map((coordinates) => ({
    geometry: { type: 'LineString' as const, coordinates },
  }));
  return blurRaster(rasterizeLines(grid, features, widthCells), blurCells).values;
}

/**
 * Lowers the terrain along known streams, because a gorge narrower than a cell is invisible to flow
 * routing. A less accurate line gets a wider, shallower trench, in which the terrain sets the route.
 */
export function burnStreams({ grid, values }: Raster, streams: KnownStreams): Raster {
  const mainRivers = buildTrench(grid, streams.mainRivers, 1.2, 0);
  // Where a main river is offset from its valley, the funnel prevents a second, parallel stream.
  const funnels = buildTrench(grid, streams.mainRivers, 4, 2.5);
  const courses = buildTrench(grid, streams.courses, 7, 0.5);
  const drainage = buildTrench(grid, streams.drainage, 8, 5);
  // The wide trenches fade in the lowlands, where they would join neighbouring coastal rivers.
  return {
    grid,
    values: values.map(
      (elevation, cell) =>
        elevation -
        (mainRivers[cell] > MIN_LINE_COVERAGE ? MAIN_RIVER_DEPTH_METRES : 0) -
        funnels[cell] * Math.min(FUNNEL_DEPTH_METRES, elevation) -
        courses[cell] * COURSE_DEPTH_METRES -
        drainage[cell] * Math.min(DRAINAGE_DEPTH_METRES, elevation / 2),
    ),
  };
}
