import { useEffect, useEffectEvent, useState } from 'react';

import type { Site } from '@/api/types';
import { BASEMAP, CAMERA_LIMITS, REGION_CENTER } from '@/constants/basemap';
import type { CameraTarget, Padding } from '@/domain/map/camera';
import { containsPosition } from '@/domain/map/geography';
import { useLaunchItems } from '@/hooks/useLaunchData';

import type { MapCamera } from './useMapCamera';

/** An estimate of what the header and the controls cover, since they are not laid out yet. */
const OVERVIEW_PADDING: Padding = { top: 180, right: 24, bottom: 104, left: 24 };

function buildOverviewTarget(sites: readonly Site[]): CameraTarget {
  const coveredSites = sites.filter((site) => containsPosition(CAMERA_LIMITS.centerBounds, site));
  return {
    positions: coveredSites.length > 0 ? coveredSites : [REGION_CENTER],
    maxZoom: BASEMAP.countryMaxZoom,
    padding: OVERVIEW_PADDING,
  };
}

/**
 * Returns the map's first view, which fits the sites of every activity. If the map opened before
 * they loaded, it moves to them once, unless the user has already centred it somewhere.
 */
export function useOverviewTarget(camera: MapCamera): CameraTarget {
  const sites = useLaunchItems('sites');
  const [initialSiteCount] = useState(sites.length);
  const target = buildOverviewTarget(sites);
  const hasLoadedLate = initialSiteCount === 0 && sites.length > 0;

  const showOverview = useEffectEvent(() => camera.moveUnlessCentered(target));
  useEffect(() => {
    if (hasLoadedLate) showOverview();
  }, [hasLoadedLate]);

  return target;
}
