import type { Band } from '@/api/types';
import { clampValue } from '@/domain/clampValue';

import { layOutBands } from './bandLayout';
import type { ValueTick } from './valueAxis';

/** In points from the chart's top edge. */
interface VerticalBox {
  top: number;
  height: number;
}

export interface RowGeometry extends VerticalBox {
  /** Null for a gap between bands, or for the interval beyond them that contains the value. */
  band: Band | null;
  labelBox: VerticalBox;
}

export interface RangesGeometry {
  height: number;
  rows: RowGeometry[];
  ticks: ValueTick[];
  marker: { y: number; labelBox: VerticalBox } | null;
}

/** Two lines at the default text size. */
const ROW_LABEL_HEIGHT = 46;
const MARKER_LABEL_HEIGHT = 28;

/** Lays out one row per band or gap, lowest first, so that no two labels overlap. */
export function buildRangesGeometry(
  bands: readonly Band[],
  value: number | null,
  preferredHeight: number,
  fontScale = 1,
): RangesGeometry {
  const labelHeight = ROW_LABEL_HEIGHT * fontScale;
  const markerHeight = MARKER_LABEL_HEIGHT * fontScale;
  const layout = layOutBands(bands, value, {
    preferredLength: preferredHeight,
    minSegmentLength: labelHeight,
    minValueSegmentLength: 2 * labelHeight + markerHeight,
  });
  const geometry: RangesGeometry = { height: layout.length, rows: [], ticks: [], marker: null };

  for (const { band, min, max, offset, length, valueFraction } of layout.segments) {
    const bottom = layout.length - offset;
    const top = bottom - length;
    let labelTop = top + (length - labelHeight) / 2;

    if (valueFraction !== null) {
      // The marker's label stays inside its row, and the row's label moves to the farther edge.
      const y = bottom - valueFraction * length;
      const markerTop = clampValue(y - markerHeight / 2, top, bottom - markerHeight);
      geometry.marker = { y, labelBox: { top: markerTop, height: markerHeight } };
      labelTop = valueFraction <= 0.5 ? top : bottom - labelHeight;
    }
    const labelBox = { top: labelTop, height: labelHeight };
    geometry.rows.push({ band, top, height: length, labelBox });
    if (offset === 0 && Number.isFinite(min)) geometry.ticks.push({ value: min, y: bottom });
    if (Number.isFinite(max)) geometry.ticks.push({ value: max, y: top });
  }
  return geometry;
}
