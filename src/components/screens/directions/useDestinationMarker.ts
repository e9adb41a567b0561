import { useTranslation } from 'react-i18next';

import type { Site } from '@/api/types';
import { useActivityChoice } from '@/components/screens/site/useActivityChoice';
import { BASEMAP } from '@/constants/basemap';
import { getDestination, getParkingPosition } from '@/domain/access';
import { getSiteIcon } from '@/domain/map/markerIcons';
import type { MapMarker } from '@/services/map';

/** Above this zoom, the basemap's tiles are enlarged and blur. */
export const DESTINATION_ZOOM = BASEMAP.regionMaxZoom;

/** One marker only: at the basemap's scale, a site's marker would cover that of its parking. */
export function useDestinationMarker(site: Site): MapMarker {
  const { t } = useTranslation();
  const { assessment } = useActivityChoice(site);
  const marker = { id: 'destination', ...getDestination(site) };

  if (getParkingPosition(site)) {
    return { ...marker, icon: 'parking', label: t('site.access.parking') };
  }
  const icon = assessment ? getSiteIcon(assessment, false) : 'unknown';
  return { ...marker, icon, label: site.name };
}
