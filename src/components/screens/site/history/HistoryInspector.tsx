import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pill } from '@/components/badges/Pill';
import { RatingChip } from '@/components/badges/RatingChip';
import type { HistorySeries } from '@/components/charts/geometry/historyGeometry';
import { HistoryChart } from '@/components/charts/HistoryChart';
import { RATING_ICONS } from '@/constants/icons';
import { usePalette } from '@/context/ThemeContext';
import type { SiteAssessment } from '@/domain/assessment';
import type { HistoryPeriod, HistoryPoint } from '@/domain/history';
import { findBand } from '@/domain/rating';
import { useFormatters } from '@/hooks/useFormatters';

import { HistoryReadout } from './HistoryReadout';
import type { SiteTabNavigation } from '../siteTabParams';
import { useSiteLayout } from '../useSiteLayout';

interface HistoryInspectorProps {
  series: HistorySeries;
  period: HistoryPeriod;
  latestPoint: HistoryPoint;
  /** Its rating is shown beside `latestPoint`. */
  assessment: SiteAssessment | null;
  description: string;
}

export const PLOT_HEIGHT_RATIO = 0.3;

/** The chart under a readout of the latest point, or of the point under the finger. */
export function HistoryInspector({
  series,
  period,
  latestPoint,
  assessment,
  description,
}: HistoryInspectorProps): ReactElement {
  const { formatBandLabel } = useFormatters();
  const palette = usePalette();
  const navigation = useNavigation<SiteTabNavigation>();
  const { contentWidth, windowHeight } = useSiteLayout();
  const [selectedPoint, setSelectedPoint] = useState<HistoryPoint | null>(null);
  const isScrubbing = selectedPoint !== null;
  const selectedBand = selectedPoint && findBand(series.bands, selectedPoint.value);

  useEffect(() => {
    if (!isScrubbing) return;
    navigation.setOptions({ swipeEnabled: false });
    return () => navigation.setOptions({ swipeEnabled: true });
  }, [navigation, isScrubbing]);

  return (
    <>
      <View style={styles.readouts}>
        <HistoryReadout
          point={latestPoint}
          measure={series.measure}
          activity={assessment?.activity}
          badge={assessment && <RatingChip result={assessment.result} />}
        />
        {/* An overlay, so that a long band label cannot move the chart under the finger. */}
        {selectedPoint && (
          <View style={[styles.overlay, { backgroundColor: palette.background }]}>
            <HistoryReadout
              point={selectedPoint}
              activity={assessment?.activity}
              measure={series.measure}
              badge={
                selectedBand && (
                  <Pill
                    label={formatBandLabel(selectedBand)}
                    icon={RATING_ICONS[selectedBand.rating]}
                    tone={palette.rating[selectedBand.rating]}
                  />
                )
              }
            />
          </View>
        )}
      </View>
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

const styles = StyleSheet.create({
  readouts: { zIndex: 1 },
  overlay: { position: 'absolute', width: '100%', minHeight: '100%' },
});
