import type { ActivityCode, Site } from '@/api/types';
import { assessSite, type SiteAssessment } from '@/domain/assessment';

import { useConditionsIndex } from './useConditionsIndex';
import { useNow } from './useNow';

export function useSiteAssessment(site: Site, activity: ActivityCode): SiteAssessment {
  return assessSite(site, activity, useConditionsIndex(), useNow());
}
