import type { Alert } from '@/api/types';
import { buildAlert, buildTimestamp, NOW } from '@test/factories';

import { listAlertAnnouncements, recordAlerts } from '../alertWatch';
import { DAY_MS, HOUR_MS } from '../time';

/** Returns the sites announced for `alert`, where the previous check saw `previousAlerts`. */
function listAnnouncedSiteIds(previousAlerts: Alert[], alert: Alert) {
  const watches = ['site-1', 'site-2'].map((siteId) =>
    recordAlerts({ siteId, startedAt: NOW - DAY_MS }, previousAlerts, NOW - HOUR_MS),
  );
  return listAlertAnnouncements([alert], watches, NOW).map(({ siteIds }) => siteIds);
}

it('announces an alert on two favourites once', () => {
  const alert = buildAlert({ siteIds: ['site-1', 'site-2', 'site-3'] });

  expect(listAnnouncedSiteIds([], alert)).toEqual([['site-1', 'site-2']]);
});

it.each([
  ['is on another site', { siteIds: ['site-3'] }],
  ['has expired', { endsAt: buildTimestamp(0) }],
])('ignores a new alert that %s', (_case, overrides) => {
  expect(listAnnouncedSiteIds([], buildAlert(overrides))).toEqual([]);
});

it.each([
  ['becomes a CLOSURE', { type: 'CLOSURE' }],
  ['becomes a RELEASE', { type: 'RELEASE' }],
  ['starts earlier', { startsAt: buildTimestamp(-2) }],
])('announces an alert again when it %s', (_case, changes) => {
  expect(listAnnouncedSiteIds([buildAlert()], buildAlert(changes))).toEqual([['site-1']]);
});

it('announces an alert again when it gains a favourite, which comes first', () => {
  const alert = buildAlert({ siteIds: ['site-1', 'site-2'] });

  expect(listAnnouncedSiteIds([buildAlert()], alert)).toEqual([['site-2', 'site-1']]);
});

it.each([
  ['has a new end', { endsAt: buildTimestamp(9) }],
  ['has a new title', { title: 'Edited' }],
  ['starts later', { startsAt: buildTimestamp(2) }],
  ['becomes OTHER', { type: 'OTHER' }],
  ['gains a site that is not a favourite', { siteIds: ['site-1', 'site-3'] }],
])('does not announce an alert again when it %s', (_case, changes) => {
  expect(listAnnouncedSiteIds([buildAlert()], buildAlert(changes))).toEqual([]);
});

it('ignores an uncached alert that was published before the watch started', () => {
  const watch = recordAlerts({ siteId: 'site-1', startedAt: NOW }, [], NOW - DAY_MS);

  expect(listAlertAnnouncements([buildAlert()], [watch], NOW)).toEqual([]);
});

it('announces an alert older than the watch when it gains the site', () => {
  const alert = buildAlert({ publishedAt: buildTimestamp(-72) });

  expect(listAnnouncedSiteIds([{ ...alert, siteIds: ['site-3'] }], alert)).toEqual([['site-1']]);
});
