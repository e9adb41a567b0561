import { useTranslation } from 'react-i18next';

import type { MapFeature } from '@/domain/map/clusters';
import type { Town } from '@/domain/map/gazetteer';
import { useConditionsIndex } from '@/hooks/useConditionsIndex';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { useSelectedActivity } from '@/hooks/useSelectedActivity';
import type { MapMarker } from '@/services/map';
import { useUserPosition } from '@/stores/userPositionStore';

import { buildMarkers } from './buildMarkers';

/** Returns the rated markers of `features`, then those of the searched town and of the user. */
export function useMapMarkers(
  features: readonly MapFeature[],
  selectedSiteId: string | undefined,
  town: Town | undefined,
): MapMarker[] {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const activity = useSelectedActivity();
  const conditions = useConditionsIndex();
  const now = useNow();
  const userPosition = useUserPosition();

  const inputs = { activity, conditions, now, selectedSiteId, formatters, t };
  const markers = buildMarkers(features, inputs);
  if (town) {
    const { lat, lon, name } = town;
    markers.push({ id: 'town', lat, lon, icon: 'route-start', label: name });
  }
  if (userPosition) {
    const label = t('map.userPosition');
    markers.push({ id: 'user', ...userPosition, icon: 'user-position', label });
  }
  return markers;
}
