import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import type { HistorySeries } from '@/components/charts/geometry/historyGeometry';
import { HistoryChart } from '@/components/charts/HistoryChart';
import type { HistoryPeriod, HistoryPoint } from '@/domain/history';

import { HistoryReadout } from './HistoryReadout';
import type { SiteTabNavigation } from '../siteTabParams';
import { useSiteLayout } from '../useSiteLayout';

interface HistoryInspectorProps {
  series: HistorySeries;
  period: HistoryPeriod;
  latestPoint: HistoryPoint;
  description: string;
}

export const PLOT_HEIGHT_RATIO = 0.31;

/** The chart under a readout of the latest point, or of the point under the finger. */
export function HistoryInspector({
  series,
  period,
  latestPoint,
  description,
}: HistoryInspectorProps): ReactElement {
  const navigation = useNavigation<SiteTabNavigation>();
  const { contentWidth, windowHeight } = useSiteLayout();
  const [selectedPoint, setSelectedPoint] = useState<HistoryPoint | null>(null);
  const isScrubbing = selectedPoint !== null;

  useEffect(() => {
    if (!isScrubbing) return;
    navigation.setOptions({ swipeEnabled: false });
    return () => navigation.setOptions({ swipeEnabled: true });
  }, [navigation, isScrubbing]);

  return (
    <>
      <HistoryReadout
        series={series}
        point={selectedPoint ?? latestPoint}
        isScrubbing={isScrubbing}
      />
      <HistoryChart
        series={series}
        period={period}
        width={contentWidth}
        plotHeight={Math.round(windowHeight * PLOT_HEIGHT_RATIO)}
        description={description}
        selectedPoint={selectedPoint}
        onSelectPoint={setSelectedPoint}
      />
    </>
  );
}
