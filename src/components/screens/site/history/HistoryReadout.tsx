import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Band } from '@/api/types';
import { ChartText } from '@/components/charts/ChartText';
import type { HistorySeries } from '@/components/charts/geometry/historyGeometry';
import { Icon } from '@/components/icons/Icon';
import { Quantity } from '@/components/readings/Quantity';
import { RADIUS, SPACING } from '@/constants/layout';
import { usePalette } from '@/context/ThemeContext';
import type { HistoryPoint } from '@/domain/history';
import { findBand } from '@/domain/rating';
import { useFormatters } from '@/hooks/useFormatters';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useNow } from '@/hooks/useNow';
import { capitaliseFirstLetter } from '@/utils/capitaliseFirstLetter';

interface HistoryReadoutProps {
  series: HistorySeries;
  point: HistoryPoint;
  isScrubbing: boolean;
}

/** One point's value, time and band. Its height is constant, so the chart never moves. */
export function HistoryReadout({
  series: { measure, bands },
  point,
  isScrubbing,
}: HistoryReadoutProps): ReactElement {
  const { formatAge, formatDayAndTime } = useFormatters();
  const now = useNow();
  const hasLargeText = useHasLargeText();
  const timestamp = capitaliseFirstLetter(formatDayAndTime(point.time, now));

  return (
    <View accessible>
      <View style={styles.row}>
        <Quantity variant="figure" value={point.value} measure={measure} />
        {!isScrubbing && !hasLargeText && <ScrubHint />}
        {isScrubbing && bands.length > 0 && <BandLegend band={findBand(bands, point.value)} />}
      </View>
      <ChartText variant="caption">{`${timestamp} · ${formatAge(point.time, now)}`}</ChartText>
    </View>
  );
}

/** Hidden from screen readers, which take over the gesture. */
function ScrubHint(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View aria-hidden style={styles.aside}>
      <ChartText variant="caption" numberOfLines={2} style={styles.asideText}>
        {t('site.history.scrubHint')}
      </ChartText>
      <Icon name="gesture-swipe-horizontal" size={18} color={palette.textSecondary} />
    </View>
  );
}

/** Unlike a rating chip, it has no glyph: an alert may have overridden the band at that time. */
function BandLegend({ band }: { band: Band | null }): ReactElement {
  const { formatBandLabel } = useFormatters();
  const { solid } = usePalette().rating[band?.rating ?? 'UNKNOWN'];
  return (
    <View style={styles.aside}>
      <ChartText variant="captionStrong" numberOfLines={2} style={styles.asideText}>
        {formatBandLabel(band)}
      </ChartText>
      <View style={[styles.swatch, { backgroundColor: solid }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  aside: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  asideText: { flex: 1, textAlign: 'right' },
  swatch: { width: SPACING.xs, height: SPACING.xxl, borderRadius: RADIUS.pill },
});
