import type { ScaleLinear } from 'd3-scale';
import { line } from 'd3-shape';

import { downsampleSegment, splitAtGaps, type HistoryPoint } from '@/domain/history';

export type LinearScale = ScaleLinear<number, number>;

export interface LineGeometry {
  /** SVG path data, with one subpath per segment between gaps. */
  path: string;
  /** The readings that have a gap on both sides. */
  dots: { x: number; y: number }[];
}

/** Draws at most two vertices per point of width. `xScale` maps time, and `yScale` maps value. */
export function buildLineGeometry(
  points: readonly HistoryPoint[],
  xScale: LinearScale,
  yScale: LinearScale,
): LineGeometry {
  const bucketDurationMs = xScale.invert(1) - xScale.invert(0);
  const buildPath = line<HistoryPoint>()
    .x(({ time }) => xScale(time))
    .y(({ value }) => yScale(value))
    .digits(1);
  const segments = splitAtGaps(points);

  return {
    path: segments
      .filter((segment) => segment.length > 1)
      .map((segment) => buildPath(downsampleSegment(segment, bucketDurationMs)))
      .join(''),
    dots: segments
      .filter((segment) => segment.length === 1)
      .flat()
      .map(({ time, value }) => ({ x: xScale(time), y: yScale(value) })),
  };
}
