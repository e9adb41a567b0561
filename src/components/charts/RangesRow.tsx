import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icons/Icon';
import { RATING_ICONS } from '@/constants/icons';
import { RADIUS, SPACING } from '@/constants/layout';
import { usePalette } from '@/context/ThemeContext';
import { useFormatters } from '@/hooks/useFormatters';

import { ChartText } from './ChartText';
import type { RowGeometry } from './geometry/rangesGeometry';

interface RangesRowProps {
  row: RowGeometry;
  left: number;
  isHighlighted: boolean;
}

/** The saturated edge of a row, along the value axis. */
export const RAIL_WIDTH = 6;
const ROW_GAP = 2;
const MUTED_OPACITY = 0.45;

/** One band of the ranges chart, or one gap between bands. */
export function RangesRow({ row, left, isHighlighted }: RangesRowProps): ReactElement {
  const { formatBandLabel } = useFormatters();
  const rating = row.band?.rating ?? 'UNKNOWN';
  const { background, solid, text } = usePalette().rating[rating];
  const opacity = isHighlighted ? 1 : MUTED_OPACITY;

  return (
    <>
      <View
        testID={isHighlighted ? 'highlighted-band' : undefined}
        style={[styles.block, { left, top: row.top + ROW_GAP / 2, height: row.height - ROW_GAP }]}
      >
        <View style={{ width: RAIL_WIDTH, backgroundColor: solid }} />
        <View style={[styles.fill, { backgroundColor: background, opacity }]} />
      </View>
      <View style={[styles.label, row.labelBox, { left: left + RAIL_WIDTH + SPACING.md }]}>
        <Icon name={RATING_ICONS[rating]} size={16} color={text} />
        <ChartText variant="label" color={text} numberOfLines={2} style={styles.fill}>
          {formatBandLabel(row.band)}
        </ChartText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  block: {
    position: 'absolute',
    right: 0,
    flexDirection: 'row',
    borderRadius: RAIL_WIDTH / 2,
    borderTopRightRadius: RADIUS.control,
    borderBottomRightRadius: RADIUS.control,
    overflow: 'hidden',
  },
  fill: { flex: 1 },
  label: {
    position: 'absolute',
    right: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
});
