import { getLocales } from 'expo-localization';

import { listAlertAnnouncements, recordAlerts } from '@/domain/alertWatch';
import { isPracticableNow } from '@/domain/assessment';
import { recordRating, shouldAnnounceGood } from '@/domain/ratingWatch';
import { SECOND_MS } from '@/domain/time';
import { i18n } from '@/locales/i18n';
import { resolveLanguage } from '@/locales/resolveLanguage';
import type { NotificationService } from '@/services/notifications';
import type { Services } from '@/services/services';
import { getProfile, hasNotificationsEnabled } from '@/stores/accountStore';
import { getCurrentTime } from '@/stores/clockStore';
import { selectIsOffline, useConnectionStore } from '@/stores/connectionStore';
import { hydrateStores } from '@/stores/hydrateStores';
import { getConfirmedAt, LAUNCH_RESOURCES, launchStores } from '@/stores/launchStores';
import { useSettingsStore } from '@/stores/settingsStore';
import { findRatingWatch, useWatchStore } from '@/stores/watchStore';
import { syncAccount } from '@/sync/account/syncAccount';
import { refreshResource } from '@/sync/refreshResource';
import { waitForDuration } from '@/utils/waitForDuration';

import {
  buildAlertNotification,
  buildGoodNotification,
  buildGoodNotificationId,
  buildSignedOutNotification,
} from './notificationContent';
import { assessFavourites, reconcileWatches } from './watches';

type CheckServices = Pick<Services, 'accountApi' | 'launchApi' | 'notifications' | 'tokenStorage'>;

/** iOS ends the task after about 30 seconds, so alerts do not wait for other calls to time out. */
const MAX_SECONDARY_WAIT_MS = 5 * SECOND_MS;
const SECONDARY_RESOURCES = LAUNCH_RESOURCES.filter((name) => name !== 'alerts');

/** Refreshes the cache and notifies what changed on the favourites. Needs no mounted component. */
export async function runBackgroundCheck(services: CheckServices): Promise<void> {
  await hydrateStores();
  if (!hasNotificationsEnabled(getProfile())) return;
  await i18n.changeLanguage(resolveLanguage(useSettingsStore.getState().language, getLocales()));

  const accountSync = syncAccount(services);
  await Promise.race([accountSync, waitForDuration(MAX_SECONDARY_WAIT_MS)]);
  reconcileWatches();
  if (getProfile() !== null) await refreshAndNotify(services);

  await accountSync;
  if (getProfile() === null) {
    // The user would otherwise take the absence of notifications for an absence of alerts.
    await services.notifications.showNotification(buildSignedOutNotification());
  }
}

async function refreshAndNotify({ launchApi, notifications }: CheckServices): Promise<void> {
  const alertsRefresh = refreshResource(launchApi, 'alerts');
  const secondaryRefresh = Promise.all(
    SECONDARY_RESOURCES.map((name) => refreshResource(launchApi, name)),
  );

  await Promise.race([secondaryRefresh, waitForDuration(MAX_SECONDARY_WAIT_MS)]);
  await alertsRefresh;
  if (getProfile()?.notifyFavourites) await notifyAlerts(notifications);

  await secondaryRefresh;
  if (!getProfile()?.notifyPracticable) return;
  await cancelOutdatedGoodNotifications(notifications);
  // A rating computed from a partly refreshed cache could be a false GOOD.
  if (!selectIsOffline(useConnectionStore.getState())) await notifyGoodRatings(notifications);
}

async function notifyAlerts(notifications: NotificationService): Promise<void> {
  const alerts = launchStores.alerts.getState().items;
  const confirmedAt = getConfirmedAt('alerts');
  if (confirmedAt === null) return;
  const now = getCurrentTime();
  const announcements = listAlertAnnouncements(alerts, useWatchStore.getState().alertWatches, now);

  for (const announcement of announcements) {
    await notifications.showNotification(buildAlertNotification(announcement, now));
  }
  // Awaits the write to storage, because the system may suspend the app once the task returns.
  await useWatchStore.setState(({ alertWatches }) => ({
    alertWatches: alertWatches.map((watch) => recordAlerts(watch, alerts, confirmedAt)),
  }));
}

async function cancelOutdatedGoodNotifications(notifications: NotificationService): Promise<void> {
  for (const assessment of assessFavourites(getCurrentTime())) {
    if (!isPracticableNow(assessment)) {
      await notifications.cancelNotification(buildGoodNotificationId(assessment.site.id));
    }
  }
}

async function notifyGoodRatings(notifications: NotificationService): Promise<void> {
  const now = getCurrentTime();
  const ratingWatches = [];
  for (const assessment of assessFavourites(now)) {
    const watch = findRatingWatch(assessment.site.id);
    if (shouldAnnounceGood(watch, assessment, now)) {
      await notifications.showNotification(buildGoodNotification(assessment));
    }
    ratingWatches.push(recordRating(watch, assessment, now));
  }
  await useWatchStore.setState({ ratingWatches });
}
