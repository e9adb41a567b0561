import { extent, sort } from 'd3-array';
import { scaleLinear, scaleTime } from 'd3-scale';

import type { Band, Measure } from '@/api/types';
import { clampValue } from '@/domain/clampValue';
import { listGaps, slicePoints, type HistoryPoint } from '@/domain/history';
import { listBounds } from '@/domain/ranges';

import { buildLineGeometry, type LinearScale, type LineGeometry } from './lineGeometry';
import { computeValueDomain, listValueTicks, type ValueTick } from './valueAxis';

export interface HistorySeries {
  points: readonly HistoryPoint[];
  measure: Measure;
  bands: readonly Band[];
  startTime: number;
  endTime: number;
}

/** In points. The plot excludes the axes. */
export interface PlotSize {
  width: number;
  height: number;
  labelHeight: number;
}

export interface BandArea {
  band: Band;
  top: number;
  height: number;
  /** Null where the area is too thin for a label. */
  label: { top: number; side: 'left' | 'right' } | null;
}

export interface HistoryGeometry extends LineGeometry, PlotSize {
  xScale: LinearScale;
  yScale: LinearScale;
  bandAreas: BandArea[];
  thresholdYs: number[];
  gaps: { left: number; width: number }[];
  valueTicks: ValueTick[];
  tickTimes: number[];
}

const TIME_TICK_COUNT = 4;
const TIME_LABEL_ASPECT_RATIO = 2.6;
/** The share of the plot's width that a band's label is assumed to cover. */
const LABEL_WIDTH_RATIO = 0.4;

export function computeSeriesDomain({ points, bands, measure }: HistorySeries): [number, number] {
  const [lowest = 0, highest = 0] = extent(points, ({ value }) => value);
  return computeValueDomain([lowest, highest], listBounds(bands), measure);
}

export function buildHistoryGeometry(series: HistorySeries, size: PlotSize): HistoryGeometry {
  const { points, bands, startTime, endTime } = series;
  const { width, height, labelHeight } = size;
  const [minValue, maxValue] = computeSeriesDomain(series);
  const xScale = scaleLinear([startTime, endTime], [0, width]).clamp(true);
  const yScale = scaleLinear([minValue, maxValue], [height, 0]);
  const visibleBounds = listBounds(bands).filter((bound) => minValue < bound && bound < maxValue);

  const pointsBySide = {
    left: slicePoints(points, startTime, xScale.invert(width * LABEL_WIDTH_RATIO)),
    right: slicePoints(points, xScale.invert(width * (1 - LABEL_WIDTH_RATIO))),
  };

  /** Prefers a corner that the line does not cross. */
  function positionLabel(areaTop: number, areaBottom: number): BandArea['label'] {
    if (areaBottom - areaTop < labelHeight) return null;
    for (const side of ['left', 'right'] as const) {
      const [lowest = Infinity, highest = -Infinity] = extent(
        pointsBySide[side],
        ({ value }) => value,
      );
      const top = [areaTop, areaBottom - labelHeight].find(
        (y) => yScale.invert(y) < lowest || yScale.invert(y + labelHeight) > highest,
      );
      if (top !== undefined) return { top, side };
    }
    return { top: areaTop, side: 'left' };
  }

  function buildBandArea(band: Band): BandArea {
    const top = clampValue(yScale(band.max ?? maxValue), 0, height);
    const bottom = clampValue(yScale(band.min ?? minValue), 0, height);
    return { band, top, height: bottom - top, label: positionLabel(top, bottom) };
  }

  const latestValue = points.at(-1)?.value ?? 0;
  const nearestBoundsFirst = sort(visibleBounds, (bound) => Math.abs(bound - latestValue));
  const hasNegativeValue = points.some(({ value }) => value < 0);
  return {
    ...size,
    ...buildLineGeometry(points, xScale, yScale),
    xScale,
    yScale,
    bandAreas: bands.map(buildBandArea).filter((area) => area.height > 0),
    thresholdYs: visibleBounds.map((bound) => yScale(bound)),
    gaps: listGaps(points, startTime, endTime).map(([gapStart, gapEnd]) => ({
      left: xScale(gapStart),
      width: xScale(gapEnd) - xScale(gapStart),
    })),
    // The padding can take the axis below zero; a tick there would suggest negative readings.
    valueTicks: listValueTicks(yScale, nearestBoundsFirst, labelHeight).filter(
      ({ value }) => value >= 0 || hasNegativeValue || visibleBounds.includes(value),
    ),
    tickTimes: listTickTimes(xScale, labelHeight * TIME_LABEL_ASPECT_RATIO),
  };
}

/** d3's two-day ticks restart each month, so the 31st and the 1st can be too close together. */
function listTickTimes(xScale: LinearScale, minSpacing: number): number[] {
  const tickTimes: number[] = [];
  for (const date of scaleTime().domain(xScale.domain()).ticks(TIME_TICK_COUNT)) {
    const time = date.getTime();
    if (tickTimes.every((other) => xScale(time) - xScale(other) >= minSpacing))
      tickTimes.push(time);
  }
  return tickTimes;
}
