import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Line, Rect, Svg } from 'react-native-svg';

import type { Threshold } from '@/api/types';
import { Icon } from '@/components/icons/Icon';
import { RATING_ICONS } from '@/constants/icons';
import { RADIUS, SPACING } from '@/constants/layout';
import { usePalette } from '@/context/ThemeContext';
import { listBounds } from '@/domain/ranges';
import { useFormatters } from '@/hooks/useFormatters';

import { ChartText, estimateTextWidth, useChartFontScale } from './ChartText';
import { buildRangesGeometry, type RangesRow } from './geometry/rangesGeometry';
import { ValueAxis } from './ValueAxis';

interface RangesChartProps {
  threshold: Threshold;
  marker: { value: number; label: string } | null;
  width: number;
  preferredHeight: number;
}

const ROW_GAP = 3;

/** The bands as horizontal blocks along a vertical value axis, with a line at the marked value. */
export function RangesChart({
  threshold: { bands, measure },
  marker,
  width,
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

  return (
    <View accessible role="img" aria-label={description.filter(Boolean).join('. ')}>
      <Svg width={width} height={geometry.height}>
        {geometry.rows.map(({ band, top, height }) => (
          <Rect
            key={top}
            x={axisWidth}
            y={top + ROW_GAP / 2}
            width={width - axisWidth}
            height={height - ROW_GAP}
            rx={RADIUS.control}
            fill={palette.rating[band?.rating ?? 'UNKNOWN'].background}
          />
        ))}
        {geometry.marker && (
          <Line
            x1={axisWidth - SPACING.xs}
            x2={width - 1}
            y1={geometry.marker.y}
            y2={geometry.marker.y}
            stroke={palette.textPrimary}
            strokeWidth={2}
            strokeLinecap="round"
          />
        )}
      </Svg>
      <ValueAxis ticks={geometry.ticks} width={axisWidth} formatTick={formatTick} />
      {geometry.rows.map((row) => (
        <RowLabel key={row.top} row={row} left={axisWidth + SPACING.md} />
      ))}
      {marker && geometry.marker && (
        <View
          style={[
            styles.marker,
            geometry.marker.labelBox,
            { backgroundColor: palette.textPrimary },
          ]}
        >
          <ChartText variant="captionStrong" color={palette.background}>
            {marker.label}
          </ChartText>
        </View>
      )}
    </View>
  );
}

function RowLabel({ row, left }: { row: RangesRow; left: number }): ReactElement {
  const { formatBandLabel } = useFormatters();
  const rating = row.band?.rating ?? 'UNKNOWN';
  const color = usePalette().rating[rating].text;
  return (
    <View style={[styles.rowLabel, row.labelBox, { left }]}>
      <Icon name={RATING_ICONS[rating]} size={16} color={color} />
      <ChartText variant="label" color={color} numberOfLines={2} style={styles.rowText}>
        {formatBandLabel(row.band)}
      </ChartText>
    </View>
  );
}

const styles = StyleSheet.create({
  rowLabel: {
    position: 'absolute',
    right: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  rowText: { flex: 1 },
  marker: {
    position: 'absolute',
    right: SPACING.md,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
  },
});
