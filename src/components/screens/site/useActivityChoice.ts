import { useState } from 'react';

import type { ActivityCode, Site } from '@/api/types';
import { listSiteActivities } from '@/domain/activities';
import { assessSite, type SiteAssessment } from '@/domain/assessment';
import { useConditionsIndex } from '@/hooks/useConditionsIndex';
import { useLaunchItems } from '@/hooks/useLaunchData';
import { useNow } from '@/hooks/useNow';
import { useSelectedActivity } from '@/hooks/useSelectedActivity';

export interface ActivityChoice {
  /** The enabled activities that the site offers. */
  activities: ActivityCode[];
  /** The chosen activity's assessment; null if `activities` is empty. */
  assessment: SiteAssessment | null;
  chooseActivity: (activity: ActivityCode) => void;
}

/** The activity of a site's header and charts. It starts as the map's, which it never changes. */
export function useActivityChoice(site: Site): ActivityChoice {
  const now = useNow();
  const index = useConditionsIndex();
  const activities = listSiteActivities(site, useLaunchItems('activities'));
  const [preferredActivity, setPreferredActivity] = useState(useSelectedActivity());
  const activity = activities.find((code) => code === preferredActivity) ?? activities[0];
  const assessment = activity ? assessSite(site, activity, index, now) : null;
  return { activities, assessment, chooseActivity: setPreferredActivity };
}
