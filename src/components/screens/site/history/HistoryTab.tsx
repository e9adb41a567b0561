import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Measure, Site } from '@/api/types';
import { SegmentedControl } from '@/components/buttons/SegmentedControl';
import { EmptyState } from '@/components/states/EmptyState';
import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';
import { IconText } from '@/components/text/IconText';
import { SPACING } from '@/constants/layout';
import { getGaugeId } from '@/domain/assessment';
import { HISTORY_PERIODS, type HistoryPeriod } from '@/domain/history';
import { useIsOffline } from '@/hooks/useLaunchData';
import { useSiteHistory } from '@/hooks/useSiteHistory';

import { HistoryFigure } from './HistoryFigure';
import { PLOT_HEIGHT_RATIO } from './HistoryInspector';
import { ActivityChips } from '../ActivityChips';
import { ResourceFailedState } from '../ResourceFailedState';
import { TabPage } from '../TabPage';
import type { ActivityChoice } from '../useActivityChoice';
import { useSiteLayout } from '../useSiteLayout';

const MEASURES: Measure[] = ['FLOW', 'LEVEL'];

export function HistoryTab({ site, choice }: { site: Site; choice: ActivityChoice }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [chosenMeasure, setChosenMeasure] = useState<Measure | null>(null);
  const [period, setPeriod] = useState<HistoryPeriod>('24h');

  const { assessment } = choice;
  const measures = MEASURES.filter((item) => getGaugeId(site, item) !== null);
  const preferredMeasure = chosenMeasure ?? assessment?.threshold?.measure;
  const measure = measures.find((item) => item === preferredMeasure) ?? measures[0] ?? 'LEVEL';
  const history = useSiteHistory(site, measure, period);
  // The cached week stands in for 30 days only when those cannot be fetched.
  const points = history.isPartial && !isOffline && history.error === null ? null : history.data;

  if (measures.length === 0) {
    return (
      <TabPage>
        <EmptyState
          icon="gauge-empty"
          title={t('site.noGauge.title')}
          message={t('site.noGauge.message')}
        />
      </TabPage>
    );
  }
  return (
    <TabPage resource={history}>
      <View style={styles.controls}>
        <SegmentedControl
          label={t('site.history.measureLabel')}
          options={measures.map((value) => ({ value, label: t(`conditions.measure.${value}`) }))}
          value={measure}
          onChange={setChosenMeasure}
        />
        <SegmentedControl
          label={t('site.history.periodLabel')}
          options={HISTORY_PERIODS.map((value) => ({
            value,
            label: t(`site.history.period.${value}`),
          }))}
          value={period}
          onChange={setPeriod}
        />
      </View>
      {points && history.isPartial && (
        <IconText icon="cloud-off-outline">{t('site.history.partial')}</IconText>
      )}
      {points && (
        <HistoryFigure
          points={points}
          measure={measure}
          period={history.isPartial ? '7d' : period}
          assessment={assessment}
        />
      )}
      {!points && history.error === null && <HistoryPlaceholder />}
      {!points && history.error !== null && (
        <ResourceFailedState title={t('site.history.failedTitle')} onRetry={history.reloadData} />
      )}
      {points && <ActivityChips choice={choice} />}
    </TabPage>
  );
}

function HistoryPlaceholder(): ReactElement {
  const { windowHeight } = useSiteLayout();
  return (
    <Skeleton style={styles.placeholder}>
      <SkeletonBlock height={62} width="45%" />
      <SkeletonBlock height={windowHeight * PLOT_HEIGHT_RATIO + SPACING.xxl} />
      <SkeletonBlock height={66} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
  },
  placeholder: { gap: SPACING.md },
});
