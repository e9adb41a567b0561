import type { Activity, ActivityCode, Site, SiteKind } from '@/api/types';

const REQUIRED_SITE_KINDS: Partial<Record<ActivityCode, SiteKind>> = {
  LAUNCH_RAMP: 'lake',
  FISHING: 'river',
  CANOE_KAYAK: 'river',
};

export function offersActivity(site: Site, activity: ActivityCode): boolean {
  const requiredKind = REQUIRED_SITE_KINDS[activity] ?? site.kind;
  return site.kind === requiredKind && site.activities.includes(activity);
}

/** Returns the enabled activities that `site` offers, in the order of `activities`. */
export function listSiteActivities(site: Site, activities: readonly Activity[]): ActivityCode[] {
  return listEnabledCodes(activities).filter((code) => offersActivity(site, code));
}

/** Returns `preferred`, or the first enabled activity if the server has disabled it. */
export function resolveSelectedActivity(
  preferred: ActivityCode,
  activities: readonly Activity[],
): ActivityCode {
  const enabledCodes = listEnabledCodes(activities);
  return enabledCodes.includes(preferred) ? preferred : (enabledCodes[0] ?? preferred);
}

function listEnabledCodes(activities: readonly Activity[]): ActivityCode[] {
  return activities.filter(({ enabled }) => enabled).map(({ code }) => code);
}
