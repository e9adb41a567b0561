import { useId, type ReactElement } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { usePalette } from '@/context/ThemeContext';
import type { HistoryPeriod } from '@/domain/history';

import type { LineGeometry } from './geometry/lineGeometry';

interface HistoryLineProps {
  geometry: LineGeometry;
  period: HistoryPeriod;
}

/** A thick line would merge the daily peaks of a long period. */
const STROKE_WIDTHS: Record<HistoryPeriod, number> = { '24h': 2.5, '7d': 2, '30d': 1.25 };
const DOT_RADIUS = 2.5;

/** The readings as a line over a fading fill. Draw it in an `Svg`. */
export function HistoryLine({ geometry, period }: HistoryLineProps): ReactElement {
  const { accent } = usePalette();
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={accent} stopOpacity={0.34} />
          <Stop offset={1} stopColor={accent} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      <Path d={geometry.areaPath} fill={`url(#${gradientId})`} />
      <Path
        testID="history-line"
        d={geometry.path}
        fill="none"
        stroke={accent}
        strokeWidth={STROKE_WIDTHS[period]}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {geometry.dots.map(({ x, y }) => (
        <Circle key={x} cx={x} cy={y} r={DOT_RADIUS} fill={accent} />
      ))}
    </>
  );
}
