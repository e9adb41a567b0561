import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { LatestReading } from '@/api/types';
import { StaleTag } from '@/components/badges/StaleTag';
import { Quantity } from '@/components/readings/Quantity';
import { AppText } from '@/components/text/AppText';
import { IconText } from '@/components/text/IconText';
import { TREND_ICONS } from '@/constants/icons';
import { SPACING } from '@/constants/layout';
import { isReadingExpired } from '@/domain/readings';
import { getTrend, type Trend } from '@/domain/trend';
import { useFormatters } from '@/hooks/useFormatters';
import { useLaunchItems } from '@/hooks/useLaunchData';
import { useNow } from '@/hooks/useNow';

/** At the default text size. With larger text, the columns stack. */
const MIN_COLUMN_WIDTH = 136;

/** Flow and level side by side. Each has its own age, because their gauges may differ. */
export function LatestReadings({ readings }: { readings: LatestReading[] }): ReactElement {
  return (
    <View style={styles.row}>
      {readings.map((reading) => (
        <ReadingColumn key={reading.measure} reading={reading} />
      ))}
    </View>
  );
}

function ReadingColumn({ reading }: { reading: LatestReading }): ReactElement {
  const { t } = useTranslation();
  const { formatAge, formatTimestamp, formatValue } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const now = useNow();
  const gauge = useLaunchItems('gauges').find(({ id }) => id === reading.gaugeId);
  const trend = getTrend(reading, now);
  const observedAt = Date.parse(reading.observedAt);

  function formatTrend({ direction, hourlyChange }: Trend): string {
    if (direction === 'STEADY') return t('conditions.trend.STEADY');
    const sign = direction === 'RISING' ? '+' : '−';
    const change = sign + formatValue(Math.abs(hourlyChange), reading.measure);
    return t('site.now.hourlyChange', { change });
  }

  return (
    <View accessible style={[styles.column, { flexBasis: MIN_COLUMN_WIDTH * fontScale }]}>
      <AppText variant="caption" secondary>
        <AppText variant="captionStrong">{t(`conditions.measure.${reading.measure}`)}</AppText>
        {gauge && ` · ${t(`conditions.source.${gauge.source}`)}`}
      </AppText>
      <Quantity
        variant="figure"
        value={reading.value}
        measure={reading.measure}
        secondary={isReadingExpired(reading, now)}
      />
      <StaleTag reading={reading} />
      {trend && <IconText icon={TREND_ICONS[trend.direction]}>{formatTrend(trend)}</IconText>}
      <IconText icon="clock-outline">
        {`${formatTimestamp(observedAt, now)} · ${formatAge(observedAt, now)}`}
      </IconText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md, marginBottom: SPACING.xs },
  column: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start', gap: 2 },
});
