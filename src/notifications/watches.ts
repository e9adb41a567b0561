import { offersActivity, resolveSelectedActivity } from '@/domain/activities';
import { startAlertWatch, type AlertWatch } from '@/domain/alertWatch';
import { assessSite, buildConditionsIndex, type SiteAssessment } from '@/domain/assessment';
import { recordRating, type RatingWatch } from '@/domain/ratingWatch';
import { getProfile, useAccountStore } from '@/stores/accountStore';
import { getCurrentTime } from '@/stores/clockStore';
import { getFavouriteSiteIds, useFavouritesStore } from '@/stores/favouritesStore';
import { getConfirmedAt, launchStores } from '@/stores/launchStores';
import { useSettingsStore } from '@/stores/settingsStore';
import { findRatingWatch, useWatchStore } from '@/stores/watchStore';

/** Calls `reconcileWatches` after each relevant change. Returns the function that stops. */
export function startWatchReconciliation(): () => void {
  const unsubscribeFromAccount = useAccountStore.subscribe(reconcileWatches);
  const unsubscribeFromFavourites = useFavouritesStore.subscribe(reconcileWatches);
  return () => {
    unsubscribeFromAccount();
    unsubscribeFromFavourites();
  };
}

/**
 * Keeps one watch per favourite for each enabled notification setting. A new watch starts from
 * the cached data, so that the state that the user has just seen is not notified.
 */
export function reconcileWatches(): void {
  const profile = getProfile();
  const now = getCurrentTime();
  const alertsEnabledAt = profile?.notifyFavourites
    ? (useWatchStore.getState().alertsEnabledAt ?? now)
    : null;
  useWatchStore.setState({
    alertsEnabledAt,
    alertWatches: alertsEnabledAt === null ? [] : listAlertWatches(alertsEnabledAt, now),
    ratingWatches: profile?.notifyPracticable ? listRatingWatches(now) : [],
  });
}

/** Assesses the favourites that offer the selected activity, from the cached data. */
export function assessFavourites(now: number): SiteAssessment[] {
  const { activities, alerts, latestReadings, sites, thresholds } = launchStores;
  const { selectedActivity } = useSettingsStore.getState();
  const activity = resolveSelectedActivity(selectedActivity, activities.getState().items);
  const index = buildConditionsIndex(
    thresholds.getState().items,
    latestReadings.getState().items,
    alerts.getState().items,
    getConfirmedAt('alerts'),
  );
  const favouriteSiteIds = new Set(getFavouriteSiteIds());
  return sites
    .getState()
    .items.filter((site) => favouriteSiteIds.has(site.id) && offersActivity(site, activity))
    .map((site) => assessSite(site, activity, index, now));
}

function listAlertWatches(alertsEnabledAt: number, now: number): AlertWatch[] {
  const { alertWatches } = useWatchStore.getState();
  const alerts = launchStores.alerts.getState().items;
  const fetchedAt = getConfirmedAt('alerts') ?? 0;
  return useFavouritesStore.getState().favourites.map(({ siteId, addedAt }) => {
    // `addedAt` can come from another device, whose clock may be ahead.
    const startedAt = Math.min(now, Math.max(alertsEnabledAt, Date.parse(addedAt)));
    const existingWatch = alertWatches.find((watch) => watch.siteId === siteId);
    return existingWatch ?? startAlertWatch({ siteId, startedAt }, alerts, fetchedAt);
  });
}

function listRatingWatches(now: number): RatingWatch[] {
  return assessFavourites(now).map(
    (assessment) => findRatingWatch(assessment.site.id) ?? recordRating(undefined, assessment, now),
  );
}
