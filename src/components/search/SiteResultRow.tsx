import type { ReactElement } from 'react';

import type { Site } from '@/api/types';
import { SiteRow } from '@/components/previews/SiteRow';
import { listSiteActivities, offersActivity } from '@/domain/activities';
import { useLaunchItems } from '@/hooks/useLaunchData';
import { useSelectedActivity } from '@/hooks/useSelectedActivity';

interface SiteResultRowProps {
  site: Site;
  onPress: () => void;
}

/** Search covers every site, so each row names the activity that its rating is for. */
export function SiteResultRow({ site, onPress }: SiteResultRowProps): ReactElement {
  const selectedActivity = useSelectedActivity();
  const [firstActivity = selectedActivity] = listSiteActivities(site, useLaunchItems('activities'));
  const activity = offersActivity(site, selectedActivity) ? selectedActivity : firstActivity;
  return <SiteRow site={site} activity={activity} showsActivity onPress={onPress} />;
}
