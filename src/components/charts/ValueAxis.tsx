import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { ChartText } from './ChartText';
import type { ValueTick } from './geometry/valueAxis';

interface ValueAxisProps {
  ticks: ValueTick[];
  width: number;
  formatTick: (value: number) => string;
}

const TICK_HEIGHT = 32;

/** Tick labels over the left edge of a chart. */
export function ValueAxis({ ticks, width, formatTick }: ValueAxisProps): ReactElement[] {
  return ticks.map(({ value, y }) => (
    <View key={value} style={[styles.tick, { top: y - TICK_HEIGHT / 2, width }]}>
      <ChartText>{formatTick(value)}</ChartText>
    </View>
  ));
}

const styles = StyleSheet.create({
  tick: {
    position: 'absolute',
    height: TICK_HEIGHT,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACING.sm,
  },
});
