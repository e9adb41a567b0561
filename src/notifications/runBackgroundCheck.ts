import { getLocales } from 'expo-localization';

import { listAlertAnnouncements, recordAlerts } from '@/domain/alertWatch';
import { isPracticableNow } from '@/domain/assessment';
import { recordRating, shouldAnnounceGood } from '@/domain/ratingWatch';
import { i18n } from '@/locales/i18n';
import { resolveLanguage } from '@/locales/resolveLanguage';
import type { NotificationService } from '@/services/notifications';
import type { Services } from '@/services/services';
import { getProfile, hasNotificationsEnabled } from '@/stores/accountStore';
import { getCurrentTime } from '@/stores/clockStore';
import { useConnectionStore } from '@/stores/connectionStore';
import { hydrateStores } from '@/stores/hydrateStores';
import { LAUNCH_RESOURCES, launchStores } from '@/stores/launchStores';
import { useSettingsStore } from '@/stores/settingsStore';
import { findRatingWatch, useWatchStore } from '@/stores/watchStore';
import { syncAccount } from '@/sync/account/syncAccount';
import { refreshResource } from '@/sync/refreshResource';

import {
  buildAlertNotification,
  buildGoodNotification,
  buildGoodNotificationId,
  buildSignedOutNotification,
} from './notificationContent';
import { assessFavourites, reconcileWatches } from './watches';

type CheckServices = Pick<Services, 'accountApi' | 'launchApi' | 'notifications' | 'tokenStorage'>;

/** Refreshes the cache and notifies what changed on the favourites. Needs no mounted component. */
export async function runBackgroundCheck(services: CheckServices): Promise<void> {
  const { launchApi, notifications } = services;
  await hydrateStores();
  if (!hasNotificationsEnabled(getProfile())) return;
  await i18n.changeLanguage(resolveLanguage(useSettingsStore.getState().language, getLocales()));

  await syncAccount(services);
  reconcileWatches();
  const profile = getProfile();
  if (profile === null) {
    // The user would otherwise take the absence of notifications for an absence of alerts.
    await notifications.showNotification(buildSignedOutNotification());
    return;
  }

  await Promise.all(LAUNCH_RESOURCES.map((name) => refreshResource(launchApi, name)));
  if (profile.notifyFavourites) await notifyAlerts(notifications);
  // A rating computed from a partly refreshed cache could be a false GOOD.
  const isCacheCurrent = useConnectionStore.getState().failedResources.length === 0;
  if (profile.notifyPracticable && isCacheCurrent) await notifyGoodRatings(notifications);
}

async function notifyAlerts(notifications: NotificationService): Promise<void> {
  const { items: alerts, fetchedAt } = launchStores.alerts.getState();
  if (fetchedAt === null) return;
  const now = getCurrentTime();
  const { alertWatches } = useWatchStore.getState();

  for (const announcement of listAlertAnnouncements(alerts, alertWatches, now)) {
    await notifications.showNotification(buildAlertNotification(announcement, now));
  }
  // Awaits the write to storage, because the system may suspend the app once the task returns.
  await useWatchStore.setState({
    alertWatches: alertWatches.map((watch) => recordAlerts(watch, alerts, fetchedAt)),
  });
}

async function notifyGoodRatings(notifications: NotificationService): Promise<void> {
  const now = getCurrentTime();
  const ratingWatches = [];
  for (const assessment of assessFavourites(now)) {
    const watch = findRatingWatch(assessment.site.id);
    if (shouldAnnounceGood(watch, assessment, now)) {
      await notifications.showNotification(buildGoodNotification(assessment));
    } else if (!isPracticableNow(assessment)) {
      // An earlier notification must not stay visible once it is no longer true.
      await notifications.cancelNotification(buildGoodNotificationId(assessment.site.id));
    }
    ratingWatches.push(recordRating(watch, assessment, now));
  }
  await useWatchStore.setState({ ratingWatches });
}
