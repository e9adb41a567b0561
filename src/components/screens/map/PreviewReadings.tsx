import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LatestReading } from '@/api/types';
import { ReadingValue } from '@/components/readings/ReadingValue';
import { AppText } from '@/components/text/AppText';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';

/** Flow and level with their time. Measures that were observed apart each show their own. */
export function PreviewReadings({ readings }: { readings: LatestReading[] }): ReactElement {
  const { t } = useTranslation();
  const { formatAge, formatTimestamp } = useFormatters();
  const now = useNow();
  const isTimeShared = new Set(readings.map(({ observedAt }) => observedAt)).size === 1;

  function formatObservation({ measure, observedAt }: LatestReading): string {
    return t(isTimeShared ? 'map.measured' : 'map.measuredSeparately', {
      measure: t(`conditions.measure.${measure}`),
      time: formatTimestamp(Date.parse(observedAt), now),
      age: formatAge(Date.parse(observedAt), now),
    });
  }

  const observations = (isTimeShared ? readings.slice(0, 1) : readings).map(formatObservation);
  const captions = observations.length > 0 ? observations : [t('conditions.noReading')];
  return (
    <View>
      <View style={styles.values}>
        {readings.map((reading) => (
          <ReadingValue key={reading.measure} reading={reading} />
        ))}
      </View>
      {captions.map((caption) => (
        <AppText key={caption} variant="caption" secondary>
          {caption}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  values: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
});
