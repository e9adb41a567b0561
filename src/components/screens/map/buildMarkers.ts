import type { TFunction } from 'i18next';

import type { ActivityCode } from '@/api/types';
import { assessSite, type ConditionsIndex } from '@/domain/assessment';
import type { MapFeature } from '@/domain/map/clusters';
import { getClusterIcon, getSiteIcon } from '@/domain/map/markerIcons';
import type { MapMarker } from '@/services/map';
import type { Formatters } from '@/utils/formatters';

interface MarkerInputs {
  activity: ActivityCode;
  conditions: ConditionsIndex;
  now: number;
  selectedSiteId: string | undefined;
  formatters: Formatters;
  t: TFunction;
}

/** The user's and the town's markers have no z-index, so they never cover a rating. */
const FEATURE_Z_INDEX = 1;
const SELECTED_Z_INDEX = 2;

export function buildMarkers(
  features: readonly MapFeature[],
  { activity, conditions, now, selectedSiteId, formatters, t }: MarkerInputs,
): MapMarker[] {
  return features.map((feature) => {
    const { id, position } = feature;
    const isSelected = id === selectedSiteId;
    const zIndex = isSelected ? SELECTED_Z_INDEX : FEATURE_Z_INDEX;
    const placement = { id, lat: position.lat, lon: position.lon, zIndex };

    if (feature.kind === 'cluster') {
      const count = feature.siteCount;
      return { ...placement, icon: getClusterIcon(count), label: t('map.cluster', { count }) };
    }
    const assessment = assessSite(feature.site, activity, conditions, now);
    return {
      ...placement,
      icon: getSiteIcon(assessment, isSelected),
      label: formatters.formatAssessment(assessment, now),
    };
  });
}
