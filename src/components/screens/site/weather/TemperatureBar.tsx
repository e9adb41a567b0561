import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DailyForecast } from '@/api/types';
import { RADIUS } from '@/constants/layout';
import { usePalette } from '@/context/ThemeContext';

interface TemperatureBarProps {
  forecast: DailyForecast;
  /** The temperatures at the two ends of the track, in °C. */
  domain: [number, number];
  width: number;
}

const HEIGHT = 6;

/** A day's temperature range on a track that all days share. */
export function TemperatureBar({
  forecast: { minC, maxC },
  domain,
  width,
}: TemperatureBarProps): ReactElement {
  const palette = usePalette();
  const xScale = scaleLinear(domain, [0, width - HEIGHT]);
  return (
    <View style={[styles.bar, { width, backgroundColor: palette.separator }]}>
      {minC !== null && maxC !== null && (
        <View
          style={[
            styles.bar,
            {
              left: xScale(minC),
              width: xScale(maxC) - xScale(minC) + HEIGHT,
              backgroundColor: palette.accent,
            },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: HEIGHT, borderRadius: RADIUS.pill } });
