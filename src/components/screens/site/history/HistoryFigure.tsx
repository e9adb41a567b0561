import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Measure } from '@/api/types';
import { Quantity } from '@/components/readings/Quantity';
import { EmptyState } from '@/components/states/EmptyState';
import { IconText } from '@/components/text/IconText';
import type { SiteAssessment } from '@/domain/assessment';
import {
  listGaps,
  PERIOD_DURATIONS_MS,
  summariseHistory,
  type HistoryPeriod,
  type HistoryPoint,
} from '@/domain/history';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';

import { HistoryInspector } from './HistoryInspector';
import { BandCaveat } from '../BandCaveat';
import { FigureCard } from '../FigureCard';

interface HistoryFigureProps {
  points: HistoryPoint[];
  measure: Measure;
  period: HistoryPeriod;
  assessment: SiteAssessment | null;
}

const SUMMARY_KEYS = ['lowest', 'highest', 'latest'] as const;

/** The chart of `points` with its caveats and its lowest, highest and latest values. */
export function HistoryFigure({
  points,
  measure,
  period,
  assessment,
}: HistoryFigureProps): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndTime, formatQuantity } = useFormatters();
  const now = useNow();
  const summary = summariseHistory(points);
  const periodInWords = t(`site.history.periodInWords.${period}`);

  if (summary === null) {
    return (
      <EmptyState
        icon="chart-line-variant"
        title={t('site.history.emptyTitle', { period: periodInWords })}
        message={t('site.history.emptyMessage')}
      />
    );
  }

  const threshold = assessment?.threshold;
  const bands = threshold?.measure === measure ? threshold.bands : [];
  const startTime = now - PERIOD_DURATIONS_MS[period];
  const gapCount = listGaps(points, startTime, now).length;
  const describePoint = ({ value, time }: HistoryPoint) =>
    `${formatQuantity(value, measure)}, ${formatDayAndTime(time, now)}`;
  const sentences = [
    t('site.history.summary', {
      measure: t(`conditions.measure.${measure}`),
      period: periodInWords,
      lowest: describePoint(summary.lowest),
      highest: describePoint(summary.highest),
      latest: describePoint(summary.latest),
    }),
    gapCount > 0 && t('site.history.gapCount', { count: gapCount }),
  ];

  return (
    <>
      {assessment && <BandCaveat result={assessment.result} />}
      <HistoryInspector
        series={{ points, measure, bands, startTime, endTime: now }}
        period={period}
        latestPoint={summary.latest}
        description={sentences.filter(Boolean).join(' ')}
      />
      <FigureCard
        figures={SUMMARY_KEYS.map((key) => ({
          label: t(`site.history.${key}`),
          value: <Quantity value={summary[key].value} measure={measure} />,
        }))}
      />
      {threshold && threshold.measure !== measure && (
        <IconText icon="information-outline">
          {t(`site.history.otherMeasure.${threshold.measure}`)}
        </IconText>
      )}
    </>
  );
}
