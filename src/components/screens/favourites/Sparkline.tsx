import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { Circle, Path, Svg } from 'react-native-svg';

import type { Measure, Site } from '@/api/types';
import { buildLineGeometry } from '@/components/charts/geometry/lineGeometry';
import { computeValueDomain } from '@/components/charts/geometry/valueAxis';
import { usePalette } from '@/context/ThemeContext';
import { PERIOD_DURATIONS_MS, summariseHistory } from '@/domain/history';
import { useNow } from '@/hooks/useNow';
import { useCachedSiteHistory } from '@/hooks/useSiteHistory';

const WIDTH = 64;
const HEIGHT = 24;
const DOT_RADIUS = 2.5;
const STROKE_WIDTH = 1.75;

/** The last 24 hours. Renders nothing until the site's history is cached. */
export function Sparkline({
  site,
  measure,
}: {
  site: Site;
  measure: Measure;
}): ReactElement | null {
  const { accent } = usePalette();
  const now = useNow();
  const points = useCachedSiteHistory(site, measure, '24h') ?? [];
  const summary = summariseHistory(points);
  if (summary === null) return null;

  const { lowest, highest, latest } = summary;
  const timeDomain = [now - PERIOD_DURATIONS_MS['24h'], now];
  const valueDomain = computeValueDomain([lowest.value, highest.value], [], measure);
  const xScale = scaleLinear(timeDomain, [DOT_RADIUS, WIDTH - DOT_RADIUS]);
  const yScale = scaleLinear(valueDomain, [HEIGHT, 0]);
  const { path, dots } = buildLineGeometry(points, xScale, yScale);

  return (
    <Svg width={WIDTH} height={HEIGHT} testID="sparkline">
      <Path
        d={path}
        fill="none"
        stroke={accent}
        strokeWidth={STROKE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {dots.map(({ x, y }) => (
        <Circle key={x} cx={x} cy={y} r={STROKE_WIDTH / 2} fill={accent} />
      ))}
      <Circle cx={xScale(latest.time)} cy={yScale(latest.value)} r={DOT_RADIUS} fill={accent} />
    </Svg>
  );
}
