import { scaleLinear, scaleLog } from 'd3-scale';

import type { Theme } from './themes';

const ZOOMS = [5, 6, 7, 8, 9, 10];

/** Returns the upstream area, in km², under which a reach is not drawn at a zoom. */
export const getMinRiverArea = scaleLinear(ZOOMS, [3500, 1000, 280, 80, 26, 9]).clamp(true);

const getWidthFactor = scaleLinear(ZOOMS, [0.45, 0.6, 0.8, 1.05, 1.4, 1.85]).clamp(true);

/** Returns the line width in points. */
export function getRiverWidth(upstreamAreaKm2: number, zoom: number): number {
  const areaAboveMinimum = Math.max(0, upstreamAreaKm2 - getMinRiverArea(zoom));
  return Math.min(2.4, 0.42 + 0.03 * Math.sqrt(areaAboveMinimum)) * getWidthFactor(zoom);
}

/** Maps an upstream area to a colour, from the smallest drawn stream to a full river. */
export function buildRiverColorScale(theme: Theme, zoom: number): (areaKm2: number) => string {
  const minAreaKm2 = getMinRiverArea(zoom);
  return scaleLog([minAreaKm2, 500 + 12 * minAreaKm2], [theme.stream, theme.river]).clamp(true);
}
