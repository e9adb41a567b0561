import type { Alert, LatestReading, SiteKind } from '@/api/types';

import { isAlertActive, isOverridingAlert, listUpcomingAlerts } from './alerts';
import { HOUR_MS } from './time';
import { isRisingFast } from './trend';

/** A hazard that is shown beside the rating and does not change it. */
export type Warning =
  { kind: 'RISING_FAST' } | { kind: 'POLLUTION' } | { kind: 'IMMINENT_ALERT'; alert: Alert };

interface WarningInput {
  siteKind: SiteKind;
  readings: readonly LatestReading[];
  alerts: readonly Alert[];
  now: number;
}

const IMMINENT_ALERT_WINDOW_MS = 12 * HOUR_MS;

export function listWarnings({ siteKind, readings, alerts, now }: WarningInput): Warning[] {
  const warnings: Warning[] = [];
  if (siteKind === 'river' && readings.some((reading) => isRisingFast(reading, now))) {
    warnings.push({ kind: 'RISING_FAST' });
  }
  if (alerts.some((alert) => alert.type === 'POLLUTION' && isAlertActive(alert, now))) {
    warnings.push({ kind: 'POLLUTION' });
  }
  const nextAlert = listUpcomingAlerts(alerts, now).find(isOverridingAlert);
  if (nextAlert && Date.parse(nextAlert.startsAt) - now <= IMMINENT_ALERT_WINDOW_MS) {
    warnings.push({ kind: 'IMMINENT_ALERT', alert: nextAlert });
  }
  return warnings;
}
