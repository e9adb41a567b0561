import { group } from 'd3-array';

import type { ActivityCode, Alert, LatestReading, Measure, Site, Threshold } from '@/api/types';

import { computeRating, type RatingResult } from './rating';
import { listWarnings, type Warning } from './warnings';

/** The inputs of every rating, indexed for constant-time look-up. */
export interface ConditionsIndex {
  thresholdsBySiteId: Map<string, Threshold[]>;
  readingsByGaugeId: Map<string, LatestReading[]>;
  alertsBySiteId: Map<string, Alert[]>;
  alertsConfirmedAt: number | null;
}

/** Everything that a marker, card or row shows about one site and activity. */
export interface SiteAssessment {
  site: Site;
  activity: ActivityCode;
  result: RatingResult;
  warnings: Warning[];
  threshold: Threshold | null;
  /** The reading of the threshold's measure; without a threshold, the first of `readings`. */
  reading: LatestReading | null;
  /** The site's latest flow and latest level, in that order, where they exist. */
  readings: LatestReading[];
}

export function buildConditionsIndex(
  thresholds: readonly Threshold[],
  latestReadings: readonly LatestReading[],
  alerts: readonly Alert[],
  alertsConfirmedAt: number | null,
): ConditionsIndex {
  const alertsBySiteId = new Map<string, Alert[]>();
  for (const alert of alerts) {
    for (const siteId of alert.siteIds) {
      alertsBySiteId.set(siteId, [...(alertsBySiteId.get(siteId) ?? []), alert]);
    }
  }
  return {
    // `group` returns an InternMap, whose `get` costs two look-ups.
    thresholdsBySiteId: new Map(group(thresholds, ({ siteId }) => siteId)),
    readingsByGaugeId: new Map(group(latestReadings, ({ gaugeId }) => gaugeId)),
    alertsBySiteId,
    alertsConfirmedAt,
  };
}

export function getGaugeId(site: Site, measure: Measure): string | null {
  return measure === 'LEVEL' ? site.levelGaugeId : site.flowGaugeId;
}

export function listSiteAlerts(site: Site, index: ConditionsIndex): Alert[] {
  return index.alertsBySiteId.get(site.id) ?? [];
}

export function listSiteReadings(site: Site, index: ConditionsIndex): LatestReading[] {
  return [findReading(site, 'FLOW', index), findReading(site, 'LEVEL', index)].filter(
    (reading) => reading !== null,
  );
}

export function assessSite(
  site: Site,
  activity: ActivityCode,
  index: ConditionsIndex,
  now: number,
): SiteAssessment {
  const threshold =
    index.thresholdsBySiteId.get(site.id)?.find((item) => item.activity === activity) ?? null;
  const readings = listSiteReadings(site, index);
  const measure = threshold?.measure ?? readings[0]?.measure;
  const reading = readings.find((item) => item.measure === measure) ?? null;
  const alerts = listSiteAlerts(site, index);
  const { alertsConfirmedAt } = index;

  return {
    site,
    activity,
    result: computeRating({ threshold, reading, alerts, alertsConfirmedAt, now }),
    warnings: listWarnings({ siteKind: site.kind, readings, alerts, now }),
    threshold,
    reading,
    readings,
  };
}

export function isPracticableNow({ result, warnings }: SiteAssessment): boolean {
  return result.rating === 'GOOD' && warnings.length === 0;
}

export function findReading(
  site: Site,
  measure: Measure,
  index: ConditionsIndex,
): LatestReading | null {
  const gaugeId = getGaugeId(site, measure);
  if (gaugeId === null) return null;
  return index.readingsByGaugeId.get(gaugeId)?.find((item) => item.measure === measure) ?? null;
}
