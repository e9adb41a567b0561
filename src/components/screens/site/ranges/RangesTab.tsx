import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Reading, Threshold } from '@/api/types';
import { RangesChart } from '@/components/charts/RangesChart';
import { EmptyState } from '@/components/states/EmptyState';
import { IconText } from '@/components/text/IconText';
import type { SiteAssessment } from '@/domain/assessment';
import { isReadingExpired, isReadingStale } from '@/domain/readings';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';

import { ActivityChips } from '../ActivityChips';
import { ActivityHeading } from '../ActivityHeading';
import { BandCaveats } from '../BandCaveats';
import { TabPage } from '../TabPage';
import type { ActivityChoice } from '../useActivityChoice';
import { useSiteLayout } from '../useSiteLayout';

const CHART_HEIGHT_RATIO = 0.45;

export function RangesTab({ choice }: { choice: ActivityChoice }): ReactElement {
  const { t } = useTranslation();
  const { assessment } = choice;

  return (
    <TabPage>
      <ActivityChips choice={choice} />
      {assessment?.threshold ? (
        <ActivityRanges assessment={assessment} threshold={assessment.threshold} />
      ) : (
        <EmptyState
          icon="ruler"
          title={t('site.ranges.emptyTitle')}
          message={t('site.ranges.emptyMessage')}
        />
      )}
    </TabPage>
  );
}

interface ActivityRangesProps {
  assessment: SiteAssessment;
  threshold: Threshold;
}

function ActivityRanges({ assessment, threshold }: ActivityRangesProps): ReactElement {
  const { t } = useTranslation();
  const { formatAge, formatLimitMargin, formatQuantity } = useFormatters();
  const { contentWidth, windowHeight } = useSiteLayout();
  const now = useNow();
  const { reading } = assessment;
  // An expired reading gets no marker and no margin: it supports no verdict.
  const ratedReading = reading && !isReadingExpired(reading, now) ? reading : null;

  function describeReading({ value, measure, observedAt }: Reading) {
    return { value: formatQuantity(value, measure), age: formatAge(Date.parse(observedAt), now) };
  }

  const marker = ratedReading && {
    value: ratedReading.value,
    label: t(
      isReadingStale(ratedReading, now) ? 'site.ranges.staleValue' : 'site.ranges.currentValue',
      describeReading(ratedReading),
    ),
  };

  return (
    <>
      <ActivityHeading
        assessment={assessment}
        detail={ratedReading && formatLimitMargin(threshold, ratedReading.value)}
      />
      <BandCaveats assessment={assessment} />
      <RangesChart
        threshold={threshold}
        marker={marker}
        width={contentWidth}
        preferredHeight={windowHeight * CHART_HEIGHT_RATIO}
      />
      {reading && (
        <View style={styles.readingAge}>
          <IconText icon="clock-outline">
            {t('site.ranges.lastReading', describeReading(reading))}
          </IconText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  readingAge: { alignItems: 'center' },
});
