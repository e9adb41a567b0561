import { mean, sum } from 'd3-array';

import type { Band } from '@/api/types';
import { containsValue, listIntervals, type ValueInterval } from '@/domain/ranges';

/** `offset` and `length` are in points along the axis, from its low end. */
export interface BandSegment extends ValueInterval {
  offset: number;
  length: number;
  /** Where the value lies in this segment, from 0 to 1; null if it lies in another. */
  valueFraction: number | null;
}

export interface BandLayout {
  segments: BandSegment[];
  /** Exceeds `preferredLength` when the minimum lengths need more. */
  length: number;
  valueOffset: number | null;
}

interface BandLayoutOptions {
  preferredLength: number;
  minSegmentLength: number;
  /** Minimum length of the segment that contains the value. */
  minValueSegmentLength?: number;
}

/**
 * Lays `bands` out along one axis. Each segment gets its minimum length, so that a thin band
 * stays legible, and the bounded segments share the rest in proportion to their ranges.
 */
export function layOutBands(
  bands: readonly Band[],
  value: number | null,
  {
    preferredLength,
    minSegmentLength,
    minValueSegmentLength = minSegmentLength,
  }: BandLayoutOptions,
): BandLayout {
  const intervals = listIntervals(bands, value);
  const getMinLength = (interval: ValueInterval) =>
    containsValue(interval, value) ? minValueSegmentLength : minSegmentLength;
  const spareLength = Math.max(0, preferredLength - sum(intervals, getMinLength));
  const totalRange = sum(intervals, getBoundedRange);
  const typicalRange = mean(intervals, getBoundedRange) ?? 1;

  const layout: BandLayout = { segments: [], length: 0, valueOffset: null };
  for (const interval of intervals) {
    const share =
      totalRange > 0 ? (getBoundedRange(interval) ?? 0) / totalRange : 1 / intervals.length;
    const length = getMinLength(interval) + spareLength * share;
    const valueFraction = computeValueFraction(interval, value, typicalRange);
    layout.segments.push({ ...interval, offset: layout.length, length, valueFraction });
    if (valueFraction !== null) layout.valueOffset = layout.length + valueFraction * length;
    layout.length += length;
  }
  return layout;
}

function getBoundedRange({ min, max }: ValueInterval): number | null {
  return Number.isFinite(max - min) ? max - min : null;
}

/** In an open-ended interval, the fraction approaches the open end and never reaches it. */
function computeValueFraction(
  interval: ValueInterval,
  value: number | null,
  typicalRange: number,
): number | null {
  if (value === null || !containsValue(interval, value)) return null;
  const { min, max } = interval;
  if (min === -Infinity && max === Infinity) return 0.5;
  if (max === Infinity) return (value - min) / (value - min + typicalRange);
  if (min === -Infinity) return typicalRange / (max - value + typicalRange);
  return (value - min) / (max - min);
}
