import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Band, Threshold } from '@/api/types';
import { RADIUS, SPACING } from '@/constants/layout';
import { usePalette } from '@/context/ThemeContext';
import { listBounds } from '@/domain/ranges';
import { useFormatters } from '@/hooks/useFormatters';

import { ChartText, estimateTextWidth, useChartFontScale } from './ChartText';
import { buildRangesGeometry } from './geometry/rangesGeometry';
import { RAIL_WIDTH, RangesRow } from './RangesRow';
import { ValueAxis } from './ValueAxis';

interface RangesChartProps {
  threshold: Threshold;
  marker: { value: number; label: string } | null;
  /** The band that decides the rating, if one does. */
  highlightedBand: Band | null;
  preferredHeight: number;
}

const MARKER_DOT_SIZE = 16;

/** The bands as horizontal blocks along a vertical value axis, with a line at the marked value. */
export function RangesChart({
  threshold: { bands, measure },
  marker,
  highlightedBand,
  preferredHeight,
}: RangesChartProps): ReactElement {
  const { t } = useTranslation();
  const { formatBandLabel, formatBandRange, formatQuantity } = useFormatters();
  const palette = usePalette();
  const fontScale = useChartFontScale();

  const geometry = buildRangesGeometry(bands, marker?.value ?? null, preferredHeight, fontScale);
  const formatTick = (value: number) => formatQuantity(value, measure);
  const axisWidth = estimateTextWidth(listBounds(bands).map(formatTick), fontScale) + SPACING.sm;
  const bandDescriptions = bands.map((band) => {
    const rating = t(`conditions.rating.${band.rating}`);
    return `${formatBandLabel(band)}, ${formatBandRange(band, measure)}, ${rating}`;
  });
  const description = [t('site.ranges.chartLabel'), marker?.label, ...bandDescriptions];
  const markerFill = { backgroundColor: palette.textPrimary };

  return (
    <View
      accessible
      role="img"
      aria-label={description.filter(Boolean).join('. ')}
      style={{ height: geometry.height }}
    >
      <ValueAxis ticks={geometry.ticks} width={axisWidth} formatTick={formatTick} />
      {geometry.rows.map((row) => (
        <RangesRow
          key={row.top}
          row={row}
          left={axisWidth}
          isHighlighted={row.band !== null && row.band === highlightedBand}
        />
      ))}
      {marker && geometry.marker && (
        <>
          <View style={[styles.markerLine, { left: axisWidth, top: geometry.marker.y }]}>
            <View style={[styles.markerDot, markerFill, { borderColor: palette.background }]} />
            <View style={[styles.markerRule, markerFill]} />
          </View>
          <View style={[styles.markerLabel, geometry.marker.labelBox, markerFill]}>
            <ChartText variant="captionStrong" color={palette.background}>
              {marker.label}
            </ChartText>
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  markerLine: {
    position: 'absolute',
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -MARKER_DOT_SIZE / 2,
    marginLeft: (RAIL_WIDTH - MARKER_DOT_SIZE) / 2,
  },
  markerDot: {
    width: MARKER_DOT_SIZE,
    height: MARKER_DOT_SIZE,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
  markerRule: { flex: 1, height: 2, marginLeft: -SPACING.xs },
  markerLabel: {
    position: 'absolute',
    right: SPACING.md,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
  },
});
