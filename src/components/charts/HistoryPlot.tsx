import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle, Line, Path, Rect, Svg } from 'react-native-svg';

import { SPACING } from '@/constants/layout';
import { usePalette } from '@/context/ThemeContext';
import { useFormatters } from '@/hooks/useFormatters';

import { ChartText, estimateTextWidth, useChartFontScale } from './ChartText';
import type { HistoryGeometry } from './geometry/historyGeometry';

/** Room to the right of the time scale for the dot on the latest reading. */
export const PLOT_END_PADDING = SPACING.sm;

/** The bands, threshold lines, gaps and line: everything that does not move with a finger. */
export function HistoryPlot({ geometry }: { geometry: HistoryGeometry }): ReactElement {
  const { t } = useTranslation();
  const { formatBandLabel } = useFormatters();
  const palette = usePalette();
  const gapLabelWidth = estimateTextWidth([t('site.history.gap')], useChartFontScale());
  const { height, labelHeight, bandAreas, gaps } = geometry;
  const width = geometry.width + PLOT_END_PADDING;

  return (
    <View style={[styles.plot, { backgroundColor: palette.surface }]}>
      <Svg width={width} height={height}>
        {bandAreas.map((area) => (
          <Rect
            key={area.top}
            y={area.top}
            width={width}
            height={area.height}
            fill={palette.rating[area.band.rating].background}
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
        {geometry.thresholdYs.map((y) => (
          <Line
            key={y}
            testID="threshold-line"
            x2={width}
            y1={y}
            y2={y}
            stroke={palette.textDisabled}
            strokeDasharray="4 4"
          />
        ))}
        <Path
          testID="history-line"
          d={geometry.path}
          fill="none"
          stroke={palette.textPrimary}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {geometry.dots.map(({ x, y }) => (
          <Circle key={x} cx={x} cy={y} r={2.5} fill={palette.textPrimary} />
        ))}
      </Svg>
      {gaps
        .filter((gap) => gap.width >= gapLabelWidth)
        .map((gap) => (
          <View key={gap.left} style={[styles.gapLabel, gap, { height }]}>
            <ChartText>{t('site.history.gap')}</ChartText>
          </View>
        ))}
      {bandAreas.map(({ band, label }) => {
        if (label === null) return null;
        const { text, background } = palette.rating[band.rating];
        const position = { top: label.top, height: labelHeight, [label.side]: SPACING.sm };
        return (
          <View key={label.top} style={[styles.bandLabel, position]}>
            <ChartText color={text} style={{ backgroundColor: background }}>
              {formatBandLabel(band)}
            </ChartText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { borderRadius: SPACING.sm, overflow: 'hidden' },
  gapLabel: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  bandLabel: { position: 'absolute', maxWidth: '70%', justifyContent: 'center' },
});
