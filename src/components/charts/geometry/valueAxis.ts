import { max, min } from 'd3-array';

import type { Measure } from '@/api/types';

import type { LinearScale } from './lineGeometry';

export interface ValueTick {
  value: number;
  y: number;
}

/** The axis spans at least this much, in m or m³/s, so that sensor noise looks flat. */
const MIN_LEVEL_SPAN = 0.3;
const MIN_FLOW_SPAN = 1;
const MIN_FLOW_SPAN_RATIO = 0.25;
/** A level's zero is arbitrary, so "nearby" is a distance in m. For a flow it is a ratio. */
const NEARBY_LEVEL_DISTANCE = 3;
const NEARBY_FLOW_RATIO = 1.5;
const PADDING_RATIO = 0.14;
const TICK_COUNT = 4;
const BOUND_SPACING_RATIO = 0.65;
const ROUND_SPACING_RATIO = 2;

/** Returns the axis limits: the data's extent, widened to the next bound on each side if nearby. */
export function computeValueDomain(
  [lowest, highest]: [number, number],
  bounds: readonly number[],
  measure: Measure,
): [number, number] {
  const magnitude = Math.max(Math.abs(lowest), Math.abs(highest), MIN_FLOW_SPAN);
  const [nearbyDistance, minSpan] =
    measure === 'LEVEL'
      ? [NEARBY_LEVEL_DISTANCE, MIN_LEVEL_SPAN]
      : [magnitude * NEARBY_FLOW_RATIO, Math.max(magnitude * MIN_FLOW_SPAN_RATIO, MIN_FLOW_SPAN)];

  const nearbyBounds = bounds.filter(
    (bound) => lowest - nearbyDistance <= bound && bound <= highest + nearbyDistance,
  );
  const start = max(nearbyBounds.filter((bound) => bound <= lowest)) ?? lowest;
  const end = min(nearbyBounds.filter((bound) => bound >= highest)) ?? highest;
  const padding = Math.max((end - start) * PADDING_RATIO, (minSpan - (end - start)) / 2);
  return [start - padding, end + padding];
}

/** Returns ticks whose labels do not overlap: `bounds` in order of priority, then round values. */
export function listValueTicks(
  yScale: LinearScale,
  bounds: readonly number[],
  labelHeight: number,
): ValueTick[] {
  const ticks: ValueTick[] = [];
  function addTick(value: number, spacing: number): void {
    const y = yScale(value);
    if (ticks.every((tick) => Math.abs(tick.y - y) >= spacing)) ticks.push({ value, y });
  }
  bounds.forEach((bound) => addTick(bound, labelHeight * BOUND_SPACING_RATIO));
  yScale.ticks(TICK_COUNT).forEach((value) => addTick(value, labelHeight * ROUND_SPACING_RATIO));
  return ticks;
}
