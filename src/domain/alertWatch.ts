import type { Alert } from '@/api/types';

import { isAlertExpired, isOverridingAlert } from './alerts';

/** What this device already knows about the alerts of one favourite site. */
export interface AlertWatch {
  siteId: string;
  /** When the site was starred or notifications were switched on, whichever is later. */
  startedAt: number;
  /** When the server sent `knownAlerts`. */
  fetchedAt: number;
  knownAlerts: { id: string; type: string; startsAt: string }[];
}

export interface AlertAnnouncement {
  alert: Alert;
  /** The watched sites that the alert affects. The first is one for which it is new. */
  siteIds: [string, ...string[]];
}

type WatchStart = Pick<AlertWatch, 'siteId' | 'startedAt'>;

/** A star from another device can arrive after an alert that followed it, which stays new. */
export function startAlertWatch(
  start: WatchStart,
  cachedAlerts: readonly Alert[],
  fetchedAt: number,
): AlertWatch {
  const earlierAlerts = cachedAlerts.filter(
    ({ publishedAt }) => Date.parse(publishedAt) <= start.startedAt,
  );
  return recordAlerts(start, earlierAlerts, fetchedAt);
}

/** Returns a watch for which nothing in `alerts` is new. */
export function recordAlerts(
  { siteId, startedAt }: WatchStart,
  alerts: readonly Alert[],
  fetchedAt: number,
): AlertWatch {
  const knownAlerts = alerts
    .filter(({ siteIds }) => siteIds.includes(siteId))
    .map(({ id, type, startsAt }) => ({ id, type, startsAt }));
  return { siteId, startedAt, fetchedAt, knownAlerts };
}

/** Returns one announcement per alert that is new or has escalated on a watched site. */
export function listAlertAnnouncements(
  alerts: readonly Alert[],
  watches: readonly AlertWatch[],
  now: number,
): AlertAnnouncement[] {
  return alerts.flatMap((alert): AlertAnnouncement[] => {
    const affectedWatches = watches.filter(({ siteId }) => alert.siteIds.includes(siteId));
    const firstWatch = affectedWatches.find((watch) => isNewOrEscalated(alert, watch));
    if (firstWatch === undefined || isAlertExpired(alert, now)) return [];
    const otherWatches = affectedWatches.filter((watch) => watch !== firstWatch);
    return [{ alert, siteIds: [firstWatch.siteId, ...otherWatches.map(({ siteId }) => siteId)] }];
  });
}

function isNewOrEscalated(alert: Alert, watch: AlertWatch): boolean {
  const knownAlert = watch.knownAlerts.find(({ id }) => id === alert.id);
  if (knownAlert === undefined) return !wasMissingFromCache(alert, watch);
  return (
    (alert.type !== knownAlert.type && isOverridingAlert(alert)) ||
    Date.parse(alert.startsAt) < Date.parse(knownAlert.startsAt)
  );
}

/** True if `alert` existed when the watch started, but the cache was too old to hold it. */
function wasMissingFromCache(alert: Alert, { fetchedAt, startedAt }: AlertWatch): boolean {
  const publishedAt = Date.parse(alert.publishedAt);
  return fetchedAt < publishedAt && publishedAt < startedAt;
}
