import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ActivityCode, Measure } from '@/api/types';
import { Quantity } from '@/components/readings/Quantity';
import { AppText } from '@/components/text/AppText';
import { SPACING } from '@/constants/layout';
import type { HistoryPoint } from '@/domain/history';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { capitaliseFirstLetter } from '@/utils/capitaliseFirstLetter';

interface HistoryReadoutProps {
  point: HistoryPoint;
  measure: Measure;
  badge: ReactNode;
  /** The activity that `badge` rates. */
  activity?: ActivityCode;
}

/** One point's value and time, above the chart where a finger does not hide it. */
export function HistoryReadout({
  point,
  measure,
  badge,
  activity,
}: HistoryReadoutProps): ReactElement {
  const { t } = useTranslation();
  const { formatAge, formatTimestamp } = useFormatters();
  const now = useNow();
  const timestamp = capitaliseFirstLetter(formatTimestamp(point.time, now));

  return (
    <View accessible>
      <View style={styles.row}>
        <AppText variant="caption" secondary>
          {`${timestamp} · ${formatAge(point.time, now)}`}
        </AppText>
        {activity && (
          <AppText variant="caption" secondary>
            {t(`conditions.activity.${activity}`)}
          </AppText>
        )}
      </View>
      <View style={styles.row}>
        <Quantity variant="figure" value={point.value} measure={measure} />
        {badge}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
