import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import type { HistoryPeriod } from '@/domain/history';
import { useFormatters } from '@/hooks/useFormatters';

import { ChartText } from './ChartText';
import type { HistoryGeometry } from './geometry/historyGeometry';

interface TimeAxisProps {
  geometry: HistoryGeometry;
  period: HistoryPeriod;
}

const LABEL_WIDTH = 96;

/** Tick labels under the history plot. */
export function TimeAxis({ geometry, period }: TimeAxisProps): ReactElement {
  const { formatTimeTick } = useFormatters();
  return (
    <View style={{ height: geometry.labelHeight + SPACING.xs }}>
      {geometry.tickTimes.map((time) => (
        <ChartText
          key={time}
          style={[styles.label, { left: geometry.xScale(time) - LABEL_WIDTH / 2 }]}
        >
          {formatTimeTick(time, period)}
        </ChartText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', bottom: 0, width: LABEL_WIDTH, textAlign: 'center' },
});
