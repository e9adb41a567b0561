import { range } from 'd3-array';

import type { paths } from '@/api/schema';
import { HOUR_MS } from '@/domain/time';
import {
  buildActivities,
  buildAlert,
  buildGauge,
  buildReading,
  buildSite,
  buildThreshold,
} from '@test/factories';

type CannedPath =
  | '/sites'
  | '/thresholds'
  | '/gauges'
  | '/activities'
  | '/organisations'
  | '/alerts'
  | '/readings'
  | '/readings/latest'
  | '/weather';

type CannedResponses = {
  [Path in CannedPath]: paths[Path]['get']['responses'][200]['content']['application/json'];
};

/** Returns the body of each GET path for one canoe site that is GOOD at `now`. */
export function buildCannedResponses(now: number): CannedResponses {
  const getTimestamp = (hourOffset: number) => new Date(now + hourOffset * HOUR_MS).toISOString();
  const site = buildSite();

  return {
    '/sites': [site],
    '/thresholds': [buildThreshold()],
    '/gauges': [buildGauge()],
    '/activities': buildActivities(),
    '/organisations': [
      { id: 'operator', name: 'Valley Hydro', kind: 'OPERATOR', websiteUrl: null },
    ],
    '/alerts': [buildAlert({ startsAt: getTimestamp(-24), publishedAt: getTimestamp(-48) })],
    '/readings': range(-24, 0, 0.5).map((hourOffset) =>
      buildReading({ observedAt: getTimestamp(hourOffset), value: 12.35 + hourOffset / 10 }),
    ),
    '/readings/latest': [buildReading({ observedAt: getTimestamp(-0.5), hourlyChange: 0.1 })],
    '/weather': {
      siteId: site.id,
      fetchedAt: getTimestamp(0),
      tempC: 18,
      condition: 'CLEAR',
      windKmh: 6,
      precipMm: 0,
      daily: [0, 24, 48].map((hourOffset) => ({
        date: getTimestamp(hourOffset).slice(0, 10),
        minC: 9,
        maxC: 22,
        condition: 'PARTLY_CLOUDY',
        precipMm: 0,
      })),
    },
  };
}
