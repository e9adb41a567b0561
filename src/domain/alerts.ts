import type { Alert } from '@/api/types';

export function isAlertUpcoming(alert: Alert, now: number): boolean {
  return Date.parse(alert.startsAt) > now;
}

export function isAlertExpired(alert: Alert, now: number): boolean {
  return alert.endsAt !== null && Date.parse(alert.endsAt) <= now;
}

export function isAlertActive(alert: Alert, now: number): boolean {
  return !isAlertUpcoming(alert, now) && !isAlertExpired(alert, now);
}

/** True for the alert types that change the rating while they are active. */
export function isOverridingAlert(alert: Pick<Alert, 'type'>): boolean {
  return alert.type === 'CLOSURE' || alert.type === 'RELEASE';
}

/** Returns the active alerts, most recently published first. */
export function listActiveAlerts(alerts: readonly Alert[], now: number): Alert[] {
  return alerts
    .filter((alert) => isAlertActive(alert, now))
    .sort((first, second) => Date.parse(second.publishedAt) - Date.parse(first.publishedAt));
}

/** Returns the alerts that have not started, earliest start first. */
export function listUpcomingAlerts(alerts: readonly Alert[], now: number): Alert[] {
  return alerts
    .filter((alert) => isAlertUpcoming(alert, now))
    .sort((first, second) => Date.parse(first.startsAt) - Date.parse(second.startsAt));
}
