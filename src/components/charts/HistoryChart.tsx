import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { SPACING } from '@/constants/layout';
import { findNearestPoint, type HistoryPeriod, type HistoryPoint } from '@/domain/history';
import { useFormatters } from '@/hooks/useFormatters';

import { estimateTextWidth, useChartFontScale } from './ChartText';
import {
  buildHistoryGeometry,
  computeSeriesDomain,
  type HistorySeries,
} from './geometry/historyGeometry';
import { HistoryPlot, PLOT_END_PADDING } from './HistoryPlot';
import { PointMarker } from './PointMarker';
import { TimeAxis } from './TimeAxis';
import { ValueAxis } from './ValueAxis';

interface HistoryChartProps {
  series: HistorySeries;
  period: HistoryPeriod;
  width: number;
  plotHeight: number;
  /** What a screen reader announces in place of the chart. */
  description: string;
  selectedPoint: HistoryPoint | null;
  /** Reports the point under the finger, then null when the finger lifts. */
  onSelectPoint: (point: HistoryPoint | null) => void;
}

const LABEL_HEIGHT = 18;
/** Below the pager's touch slop (16 dp on Android, 10 pt on iOS), so the chart activates first. */
const SCRUB_ACTIVATION_DISTANCE = 4;
/** A vertical drag beyond this scrolls the page instead. */
const SCROLL_DISTANCE = 12;

export function HistoryChart({
  series,
  period,
  width,
  plotHeight,
  description,
  selectedPoint,
  onSelectPoint,
}: HistoryChartProps): ReactElement {
  const { formatValue } = useFormatters();
  const fontScale = useChartFontScale();

  const formatTick = (value: number) => formatValue(value, series.measure);
  const limitLabels = computeSeriesDomain(series).map(formatTick);
  const axisWidth = estimateTextWidth(limitLabels, fontScale) + SPACING.sm;
  const plotWidth = width - axisWidth - PLOT_END_PADDING;
  const labelHeight = LABEL_HEIGHT * fontScale;
  // React Compiler assumes that the gesture mutates the geometry, and would rebuild it on each move.
  const geometry = useMemo(
    () => buildHistoryGeometry(series, { width: plotWidth, height: plotHeight, labelHeight }),
    [series, plotWidth, plotHeight, labelHeight],
  );
  const markedPoint = selectedPoint ?? series.points.at(-1);

  const selectPointAt = ({ x }: { x: number }) =>
    onSelectPoint(findNearestPoint(series.points, geometry.xScale.invert(x)));
  const scrubGesture = Gesture.Pan()
    .withTestId('history-scrub')
    .runOnJS(true)
    .activeOffsetX([-SCRUB_ACTIVATION_DISTANCE, SCRUB_ACTIVATION_DISTANCE])
    .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
    .onBegin(selectPointAt)
    .onUpdate(selectPointAt)
    .onFinalize(() => onSelectPoint(null));

  return (
    <View accessible role="img" aria-label={description}>
      <ValueAxis ticks={geometry.valueTicks} width={axisWidth} formatTick={formatTick} />
      <GestureDetector gesture={scrubGesture}>
        <View style={{ marginLeft: axisWidth }}>
          <HistoryPlot geometry={geometry} period={period} />
          {markedPoint && (
            <PointMarker geometry={geometry} point={markedPoint} hasRule={selectedPoint !== null} />
          )}
          <TimeAxis geometry={geometry} period={period} />
        </View>
      </GestureDetector>
    </View>
  );
}
