import { memoizeOne } from 'memoize-one';
import { useMemo } from 'react';

import type { Site } from '@/api/types';
import { CAMERA_LIMITS } from '@/constants/basemap';
import type { Viewport } from '@/domain/map/camera';
import {
  buildClusterIndex,
  getClusterLevel,
  getExpansionZoom,
  listMapFeatures,
  type ClusterFeature,
  type MapFeature,
} from '@/domain/map/clusters';

interface MapFeatures {
  features: MapFeature[];
  getSplitZoom: (cluster: ClusterFeature) => number;
}

const HALF_LEVEL = 0.5;

// Each index is built when a zoom first needs it, so that one render never builds both.
const getWholeLevelIndex = memoizeOne(buildClusterIndex);
const getHalfLevelIndex = memoizeOne(buildClusterIndex);

/** A cluster hides its ratings, so a second index splits clusters halfway between zoom levels. */
export function useMapFeatures(sites: readonly Site[], viewport: Viewport | null): MapFeatures {
  const { minZoom, maxZoom } = CAMERA_LIMITS;
  const zoom = viewport?.zoom ?? minZoom;
  const isPastHalfLevel = getClusterLevel(zoom - HALF_LEVEL) === getClusterLevel(zoom);
  const index = isPastHalfLevel
    ? getHalfLevelIndex(sites, maxZoom, HALF_LEVEL)
    : getWholeLevelIndex(sites, maxZoom);
  const features = useMemo(
    () => (viewport ? listMapFeatures(index, viewport) : []),
    [index, viewport],
  );

  return {
    features,
    getSplitZoom: (cluster) =>
      getExpansionZoom(index, cluster, zoom) + (isPastHalfLevel ? HALF_LEVEL : 0),
  };
}
