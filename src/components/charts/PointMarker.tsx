import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/context/ThemeContext';
import type { HistoryPoint } from '@/domain/history';

import type { HistoryGeometry } from './geometry/historyGeometry';

interface PointMarkerProps {
  geometry: HistoryGeometry;
  point: HistoryPoint;
  hasRule: boolean;
}

const RULE_WIDTH = 1;
const DOT_SIZE = 12;
const HALO_SIZE = 22;

/** Made of views: on Android, an SVG allocates a bitmap of its full size on every change. */
export function PointMarker({ geometry, point, hasRule }: PointMarkerProps): ReactElement {
  const { accent, background, textPrimary } = usePalette();
  const { height, xScale, yScale } = geometry;
  const circleStyle = { backgroundColor: accent, transform: [{ translateY: yScale(point.value) }] };

  return (
    <View style={[styles.marker, { transform: [{ translateX: xScale(point.time) }] }]}>
      {hasRule && <View style={{ width: RULE_WIDTH, height, backgroundColor: textPrimary }} />}
      <View style={[styles.halo, circleStyle]} />
      <View style={[styles.dot, circleStyle, { borderColor: background }]} />
    </View>
  );
}

function buildCircleStyle(size: number) {
  const radius = size / 2;
  return {
    position: 'absolute',
    top: -radius,
    width: size,
    height: size,
    borderRadius: radius,
  } as const;
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', left: -HALO_SIZE / 2, width: HALO_SIZE, alignItems: 'center' },
  halo: { ...buildCircleStyle(HALO_SIZE), opacity: 0.25 },
  dot: { ...buildCircleStyle(DOT_SIZE), borderWidth: 2 },
});
