import type { ScaleLinear } from 'd3-scale';
import { line } from 'd3-shape';

import { downsampleSegment, splitAtGaps, type HistoryPoint } from '@/domain/history';

export type LinearScale = ScaleLinear<number, number>;

export interface LineGeometry {
  /** SVG path data, with one subpath per segment between gaps. */
  path: string;
  /** `path` with each subpath closed along the bottom of the plot. */
  areaPath: string;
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
  const subpaths = segments
    .filter((segment) => segment.length > 1)
    .map((segment) => downsampleSegment(segment, bucketDurationMs))
    .map((vertices) => ({ data: buildPath(vertices), startX: xScale(vertices[0]?.time ?? 0) }));
  const [baselineY] = yScale.range();

  return {
    path: subpaths.map(({ data }) => data).join(''),
    areaPath: subpaths
      .map(({ data, startX }) => `${data}V${baselineY}H${startX.toFixed(1)}Z`)
      .join(''),
    dots: segments
      .filter((segment) => segment.length === 1)
      .flat()
      .map(({ time, value }) => ({ x: xScale(time), y: yScale(value) })),
  };
}
