import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Line, Rect, Svg } from 'react-native-svg';

import { SPACING } from '@/constants/layout';
import { usePalette } from '@/context/ThemeContext';
import type { HistoryPeriod } from '@/domain/history';
import { useFormatters } from '@/hooks/useFormatters';

import { ChartText, estimateTextWidth, useChartFontScale } from './ChartText';
import type { HistoryGeometry } from './geometry/historyGeometry';
import { HistoryLine } from './HistoryLine';

interface HistoryPlotProps {
  geometry: HistoryGeometry;
  period: HistoryPeriod;
}

/** Padding to the right of the time scale for the dot on the latest reading. */
export const PLOT_END_PADDING = SPACING.md;
const BAND_RAIL_WIDTH = 4;
const BAND_OPACITY = 0.55;

/** The bands, threshold lines, gaps and line: everything that does not move with a finger. */
export function HistoryPlot({ geometry, period }: HistoryPlotProps): ReactElement {
  const { t } = useTranslation();
  const { formatBandLabel } = useFormatters();
  const palette = usePalette();
  const gapLabelWidth = estimateTextWidth([t('site.history.gap')], useChartFontScale());
  const { height, labelHeight, bandAreas, gaps } = geometry;
  const width = geometry.width + PLOT_END_PADDING;

  return (
    <View style={styles.plot}>
      <Svg width={width} height={height}>
        {bandAreas.map((area) => (
          <Rect
            key={area.top}
            y={area.top}
            width={width}
            height={area.height}
            fill={palette.rating[area.band.rating].background}
            fillOpacity={BAND_OPACITY}
          />
        ))}
        {gaps.map((gap) => (
          <Rect
            key={gap.left}
            x={gap.left}
            width={gap.left + gap.width < geometry.width ? gap.width : width}
            height={height}
            fill={palette.surface}
          />
        ))}
        {geometry.valueTicks.map(({ y }) => (
          <Line
            key={y}
            x2={width}
            y1={y}
            y2={y}
            stroke={palette.textPrimary}
            strokeOpacity={0.07}
          />
        ))}
        {geometry.thresholdYs.map((y) => (
          <Line
            key={y}
            testID="threshold-line"
            x2={width}
            y1={y}
            y2={y}
            stroke={palette.textDisabled}
            strokeOpacity={0.7}
            strokeDasharray="3 4"
          />
        ))}
        <HistoryLine geometry={geometry} period={period} />
        {bandAreas.map((area) => (
          <Rect
            key={area.top}
            y={area.top}
            width={BAND_RAIL_WIDTH}
            height={area.height}
            fill={palette.rating[area.band.rating].solid}
          />
        ))}
      </Svg>
      {gaps
        .filter((gap) => gap.width >= gapLabelWidth)
        .map((gap) => (
          <View key={gap.left} style={[styles.gapLabel, gap, { height }]}>
            <ChartText style={{ backgroundColor: palette.surface }}>
              {t('site.history.gap')}
            </ChartText>
          </View>
        ))}
      {bandAreas.map(({ band, label }) => {
        if (label === null) return null;
        const { text, background } = palette.rating[band.rating];
        const position = { top: label.top, height: labelHeight, [label.side]: SPACING.sm };
        return (
          <View key={label.top} style={[styles.bandLabel, position]}>
            <ChartText color={text} style={[styles.bandText, { backgroundColor: background }]}>
              {formatBandLabel(band)}
            </ChartText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { borderRadius: SPACING.xs, overflow: 'hidden' },
  gapLabel: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  bandLabel: { position: 'absolute', maxWidth: '70%', justifyContent: 'center' },
  bandText: { paddingHorizontal: SPACING.xs, borderRadius: SPACING.xs },
});
