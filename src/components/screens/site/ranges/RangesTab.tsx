import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Reading, Threshold } from '@/api/types';
import { RangesChart } from '@/components/charts/RangesChart';
import { EmptyState } from '@/components/states/EmptyState';
import { AppText } from '@/components/text/AppText';
import type { SiteAssessment } from '@/domain/assessment';
import { isReadingExpired, isReadingStale } from '@/domain/readings';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';

import { ActivityChips } from '../ActivityChips';
import { BandCaveat } from '../BandCaveat';
import { TabPage } from '../TabPage';
import type { ActivityChoice } from '../useActivityChoice';
import { useSiteLayout } from '../useSiteLayout';

const CHART_HEIGHT_RATIO = 0.46;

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
  const { isCompact, windowHeight } = useSiteLayout();
  const now = useNow();
  const { reading, result } = assessment;
  // An expired reading gets no marker and no margin: it supports no verdict.
  const ratedReading = reading && !isReadingExpired(reading, now) ? reading : null;

  function describeReading({ value, measure, observedAt }: Reading) {
    return { value: formatQuantity(value, measure), age: formatAge(Date.parse(observedAt), now) };
  }

  const margin = ratedReading && formatLimitMargin(threshold, ratedReading.value);
  const marker = ratedReading && {
    value: ratedReading.value,
    label: t(
      isReadingStale(ratedReading, now) ? 'site.ranges.staleValue' : 'site.ranges.currentValue',
      describeReading(ratedReading),
    ),
  };

  return (
    <>
      <BandCaveat result={result} />
      <View accessible>
        <AppText variant={isCompact ? 'bodyStrong' : 'subheading'}>
          {margin ?? t('site.ranges.chartLabel')}
        </AppText>
        {reading && (
          <AppText variant="caption" secondary>
            {t('site.ranges.lastReading', describeReading(reading))}
          </AppText>
        )}
      </View>
      <RangesChart
        threshold={threshold}
        marker={marker}
        highlightedBand={result.reason === 'BAND' ? result.band : null}
        preferredHeight={windowHeight * CHART_HEIGHT_RATIO}
      />
    </>
  );
}
